import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { signUpBody } from "@domain/schemas/accounts";
import { signUp } from "@/actions/session";
import { AccountFields } from "@/components/auth/AccountFields";
import { PasswordForm } from "@/components/auth/PasswordForm";
import { WelcomeMark } from "@/components/auth/WelcomeMark";
import { FormTextField } from "@/components/common/FormTextField";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { useAccountForm } from "@/hooks/use-account-form";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { CAN_CHOOSE_SERVER } from "@/services/server-default";

export function SignUpScreen({ navigation, route }: StackProps<"SignUp">): ReactNode {
  const t = useTranslator();
  const { form, ...progress } = useAccountForm(
    signUpBody,
    { venueName: "", ...(CAN_CHOOSE_SERVER && route.params) },
    (address, body) =>
      signUp(address, { ...body, timezone: getCalendars()[0]?.timeZone ?? undefined })
  );
  return (
    <FormProvider {...form}>
      <ScrollingPage title={t("signUp")} onBack={navigation.goBack}>
        <WelcomeMark text={t("signUpLead")} />
        <Panel>
          <PasswordForm {...progress} label={t("signUp")}>
            <FormTextField
              testID="auth-venue"
              name="venueName"
              next="email"
              label={t("venueName")}
              autoCapitalize="words"
              autoComplete="organization"
            />
            <AccountFields isNewPassword submit={progress.submit} />
          </PasswordForm>
        </Panel>
      </ScrollingPage>
    </FormProvider>
  );
}
