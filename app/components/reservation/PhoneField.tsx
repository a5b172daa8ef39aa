import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { dialableNumber, phoneProblem, otherReading } from "@domain/phone";
import { AppButton } from "@/components/common/AppButton";
import { FormTextField } from "@/components/common/FormTextField";
import { useTranslator } from "@/hooks/use-translator";
import { readablePhone } from "@/i18n/phone-text";

export function PhoneField(): ReactNode {
  const t = useTranslator();
  const { setValue } = useFormContext();
  const typed: string = useWatch({ name: "phone" });
  const hint = phoneProblem(typed)
    ? undefined
    : t("willDial", { phone: readablePhone(dialableNumber(typed)) });
  const other = otherReading(typed);
  return (
    <>
      <FormTextField
        name="phone"
        label={t("phone")}
        hint={hint}
        inputMode="tel"
        autoComplete="off"
      />
      {other !== null && (
        <AppButton
          label={t(other.startsWith("+905") ? "useTurkishNumber" : "useForeignNumber", {
            phone: readablePhone(other),
          })}
          onPress={() => setValue("phone", other, { shouldDirty: true })}
        />
      )}
    </>
  );
}
