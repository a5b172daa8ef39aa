import type { ReactNode } from "react";
import { callGuest } from "@/actions/rows";
import { AppButton } from "@/components/common/AppButton";
import { useTranslator } from "@/hooks/use-translator";

export function CallButton({ name, phone }: { name: string; phone: string }): ReactNode {
  const t = useTranslator();
  return (
    <AppButton
      iconOnly
      icon="call"
      weight="bare"
      label={t("callGuest", { name })}
      onPress={() => callGuest(phone)}
    />
  );
}
