import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { dialableNumber, phoneProblem, turkishReading } from "@domain/phone";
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
  const turkish = turkishReading(typed);
  return (
    <>
      <FormTextField
        name="phone"
        label={t("phone")}
        hint={hint}
        inputMode="tel"
        autoComplete="off"
      />
      {turkish !== null && (
        <AppButton
          label={t("useTurkishNumber", { phone: readablePhone(turkish) })}
          onPress={() => setValue("phone", turkish, { shouldDirty: true })}
        />
      )}
    </>
  );
}
