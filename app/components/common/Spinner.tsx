import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useShades } from "@/hooks/use-scheme";
import { useSlow } from "@/hooks/use-slow";
import { useTranslator } from "@/hooks/use-translator";
import type { Shade } from "@/theme/tokens";

/** Appears only once the wait is slow. */
export function Spinner({ shade = "accent-ink" }: { shade?: Shade }): ReactNode {
  const t = useTranslator();
  const color = useShades()[shade];
  return (
    useSlow(true) && <ActivityIndicator testID="spinner" aria-label={t("loading")} color={color} />
  );
}
