import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { CODE_VALID_DAYS } from "@domain/limits";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";

export function OneTimeCode({ code, email }: { code: string; email: string }): ReactNode {
  const t = useTranslator();
  const [label, setLabel] = useState<"copy" | "copied" | "notCopied">("copy");
  const copy = async (): Promise<void> =>
    setLabel((await setStringAsync(code)) ? "copied" : "notCopied");
  return (
    <>
      <AppText
        testID="one-time-code"
        selectable
        size="title"
        weight="heavy"
        className="rounded-field bg-quiet-wash py-4 text-center"
      >
        {code}
      </AppText>
      <AppText size="label" ink="quiet">
        {t("codeDetail", { email, days: CODE_VALID_DAYS })}
      </AppText>
      <AppButton
        weight="filled"
        icon={label === "copied" ? "checkmark" : "copy-outline"}
        label={t(label)}
        onPress={copy}
      />
    </>
  );
}
