import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";

interface RoundScopeProps {
  onChoose: (later: boolean) => void;
  disabled?: boolean;
}

/** What a sheet asks before one reservation of a weekly round is edited or cancelled. */
export function RoundScope({ onChoose, disabled }: RoundScopeProps): ReactNode {
  const t = useTranslator();
  return (
    <>
      <AppText>{t("roundScopeDetail")}</AppText>
      <AppButton
        testID="round-later"
        icon="repeat"
        label={t("roundScopeLater")}
        disabled={disabled}
        onPress={() => onChoose(true)}
      />
      <AppButton
        testID="round-one"
        weight="filled"
        label={t("roundScopeOne")}
        disabled={disabled}
        onPress={() => onChoose(false)}
      />
    </>
  );
}
