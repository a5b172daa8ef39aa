import type { ReactNode } from "react";
import { EMAIL_KEYBOARD, FormTextField } from "@/components/common/FormTextField";
import { TextField } from "@/components/common/TextField";
import { Labelled } from "@/components/common/Labelled";
import { useTranslator } from "@/hooks/use-translator";
import { CAN_CHOOSE_SERVER } from "@/services/server-default";
import { PasswordField } from "./PasswordField";

interface AccountFieldsProps {
  isNewPassword: boolean;
  submit: () => void;
  onAddressLeft?: () => void;
}

export function AccountFields({
  isNewPassword,
  submit,
  onAddressLeft,
}: AccountFieldsProps): ReactNode {
  const t = useTranslator();
  return (
    <>
      {CAN_CHOOSE_SERVER && (
        <FormTextField
          name="address"
          next="email"
          label={t("serverAddress")}
          placeholder="https://lounge.example.com"
          {...EMAIL_KEYBOARD}
          inputMode="url"
          onBlur={onAddressLeft}
        />
      )}
      <FormTextField
        testID="auth-email"
        name="email"
        next="password"
        label={t("email")}
        autoComplete="username"
        {...EMAIL_KEYBOARD}
      />
      <PasswordField
        testID="auth-password"
        name="password"
        label={t("password")}
        isNew={isNewPassword}
        submit={submit}
      />
    </>
  );
}

/** A field, and not text, so that a password manager saves the password under this address. */
export function FixedEmailField({ email }: { email: string }): ReactNode {
  const t = useTranslator();
  return (
    <Labelled label={t("email")}>
      <TextField
        testID="auth-email"
        label={t("email")}
        value={email}
        autoComplete="username"
        readOnly
        style={{ opacity: 1 }}
      />
    </Labelled>
  );
}
