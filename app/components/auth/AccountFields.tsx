import type { ReactNode } from "react";
import { PASSWORD_LENGTH } from "@domain/limits";
import { EMAIL_KEYBOARD, FormTextField } from "@/components/common/FormTextField";
import { useTranslator } from "@/hooks/use-translator";
import { CAN_CHOOSE_SERVER } from "@/services/server-default";

export function AccountFields({
  isNewPassword,
  onSubmit,
}: {
  isNewPassword: boolean;
  onSubmit: () => void;
}): ReactNode {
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
      <FormTextField
        testID="auth-password"
        name="password"
        label={t("password")}
        hint={isNewPassword ? t("newPasswordHint", PASSWORD_LENGTH) : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete={isNewPassword ? "new-password" : "current-password"}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
