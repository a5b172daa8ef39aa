import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { dialableNumber, phoneProblem, otherReading } from "@domain/phone";
import { AppButton } from "@/components/common/AppButton";
import { FormTextField } from "@/components/common/FormTextField";
import { useDraftChange, useDraftValues } from "@/hooks/use-draft";
import { useTranslator } from "@/hooks/use-translator";
import { readablePhone } from "@/i18n/phone-text";
import { guardAgainstDoubleTap } from "@/services/tap-guard";

export function PhoneField({ onTyped }: { onTyped: () => void }): ReactNode {
  const t = useTranslator();
  const { phone: typed, base, isEdit } = useDraftValues("phone", "base", "isEdit");
  const { disabled } = useFormState({ name: "phone" });
  const change = useDraftChange();
  // A stored number stays as it is, even if it would be read another way today.
  const dialled = isEdit && typed === base.phone ? typed : dialableNumber(typed);
  const hint = phoneProblem(typed) ? undefined : t("willDial", { phone: readablePhone(dialled) });
  const other = otherReading(typed);
  function take(phone: string): void {
    guardAgainstDoubleTap();
    change(() => ({ phone }));
  }
  return (
    <>
      <FormTextField
        name="phone"
        label={t("phone")}
        hint={hint}
        inputMode="tel"
        autoComplete="off"
        onTyped={onTyped}
      />
      {other !== null && (
        <AppButton
          label={t(other.startsWith("+905") ? "useTurkishNumber" : "useForeignNumber", {
            phone: readablePhone(other),
          })}
          disabled={disabled}
          onPress={() => take(other)}
        />
      )}
    </>
  );
}
