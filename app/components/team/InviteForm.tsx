import { useState, type ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { check } from "@domain/schemas/check";
import { type Invitation, inviteBody, type InviteBody } from "@domain/schemas/accounts";
import { tidyLine } from "@domain/text";
import { AppButton } from "@/components/common/AppButton";
import { FailureNote } from "@/components/common/FailureNote";
import { EMAIL_KEYBOARD, FormTextField } from "@/components/common/FormTextField";
import { Panel } from "@/components/common/Panel";
import { Sheet } from "@/components/common/Sheet";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { team } from "@/actions/team";
import { OneTimeCode } from "./OneTimeCode";
import { RoleChoice } from "./RoleChoice";

export function InviteForm(): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const { form, submit, isBusy, failure } = useCheckedForm<Required<InviteBody>, InviteBody>({
    initial: { email: "", displayName: "", role: "staff" },
    read: (typed) =>
      check(inviteBody, { ...typed, displayName: tidyLine(typed.displayName) || undefined }),
    send: (body) => team.invite(body).then(setInvitation),
  });

  function finish(): void {
    setInvitation(null);
    form.reset();
  }

  return (
    <FormProvider {...form}>
      <Panel title={t("inviteMember")}>
        <FormTextField
          name="email"
          next="displayName"
          label={t("email")}
          autoComplete="off"
          {...EMAIL_KEYBOARD}
        />
        <FormTextField
          name="displayName"
          label={t("optional", { label: t("memberName") })}
          autoCapitalize="words"
          autoComplete="off"
        />
        <RoleChoice />
        <FailureNote failure={failure} />
        <AppButton
          weight="filled"
          label={t("invite")}
          disabled={offline}
          isBusy={isBusy}
          onPress={submit}
        />
      </Panel>
      {invitation && (
        <Sheet title={t("codeFor", { name: invitation.displayName })} onClose={finish}>
          <OneTimeCode code={invitation.code} email={invitation.email} />
        </Sheet>
      )}
    </FormProvider>
  );
}
