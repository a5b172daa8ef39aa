import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { signUpBody } from "@domain/schemas/accounts";
import { AccountFields } from "@/components/auth/AccountFields";
import { WelcomeMark } from "@/components/auth/WelcomeMark";
import { AppButton } from "@/components/common/AppButton";
import { FailureNote } from "@/components/common/FailureNote";
import { FormTextField } from "@/components/common/FormTextField";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { useAccountForm } from "@/hooks/use-account-form";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { signUp } from "@/actions/session";

export function SignUpScreen({ navigation }: StackProps<"SignUp">): ReactNode {
  const t = useTranslator();
  const { form, submit, isBusy, failure } = useAccountForm(
    signUpBody,
    { venueName: "" },
    (address, body) =>
      signUp(address, { ...body, timezone: getCalendars()[0]?.timeZone ?? undefined })
  );
  return (
    <FormProvider {...form}>
      <ScrollingPage title={t("signUp")} onBack={navigation.goBack}>
        <WelcomeMark text={t("signUpLead")} />
        <Panel>
          <FormTextField
            testID="auth-venue"
            name="venueName"
            next="email"
            label={t("venueName")}
            autoCapitalize="words"
          />
          <AccountFields isNewPassword onSubmit={submit} />
          <FailureNote failure={failure} />
          <AppButton
            testID="auth-submit"
            weight="filled"
            label={t("signUp")}
            isBusy={isBusy}
            onPress={submit}
          />
        </Panel>
      </ScrollingPage>
    </FormProvider>
  );
}
