import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { CODE_VALID_DAYS } from "@domain/limits";
import { Action } from "@/components/common/Action";
import { Words } from "@/components/common/Words";
import { useTranslator } from "@/hooks/use-translator";

export function OneTimeCode({ code, email }: { code: string; email: string }): ReactNode {
  const t = useTranslator();
  const [label, setLabel] = useState<"copy" | "copied" | "notCopied">("copy");
  const copy = async (): Promise<void> =>
    setLabel((await setStringAsync(code)) ? "copied" : "notCopied");
  return (
    <>
      <Words
        testID="one-time-code"
        selectable
        size="title"
        weight="heavy"
        className="rounded-field bg-quiet-wash py-4 text-center"
      >
        {code}
      </Words>
      <Words size="label" ink="quiet">
        {t("codeDetail", { email, days: CODE_VALID_DAYS })}
      </Words>
      <Action
        weight="filled"
        glyph={label === "copied" ? "checkmark" : "copy-outline"}
        label={t(label)}
        onPress={copy}
      />
    </>
  );
}
