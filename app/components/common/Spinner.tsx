import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useShades } from "@/hooks/use-scheme";
import { useSlow } from "@/hooks/use-slow";
import { useTranslator } from "@/hooks/use-translator";
import type { Shade } from "@/theme/tokens";

interface SpinnerProps {
  shade?: Shade;
  /** For a wait that is known to be slow already. */
  isDue?: boolean;
}

/** Appears only once the wait is slow. */
export function Spinner({ shade = "accent-ink", isDue }: SpinnerProps): ReactNode {
  const t = useTranslator();
  const color = useShades()[shade];
  if (!useSlow(!isDue) && !isDue) return null;
  return <ActivityIndicator testID="spinner" aria-label={t("loading")} color={color} />;
}
