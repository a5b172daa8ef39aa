import { useState, type ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { changedFields } from "@domain/changed-fields";
import { check } from "@domain/schemas/check";
import { type Member, memberEditBody, type MemberEditBody } from "@domain/schemas/accounts";
import { AppButton } from "@/components/common/AppButton";
import { FailureNote } from "@/components/common/FailureNote";
import { FormTextField } from "@/components/common/FormTextField";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { team } from "@/actions/team";
import { RoleChoice } from "./RoleChoice";

export function MemberForm({
  member,
  onSaved,
}: {
  member: Member;
  onSaved: () => void;
}): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  // Only what was changed here is sent, so that it undoes nothing that another admin did meanwhile.
  const [initial] = useState({ displayName: member.displayName, role: member.role });
  const { form, submit, isBusy, failure } = useCheckedForm<MemberEditBody, MemberEditBody>({
    initial,
    read: (typed) => check(memberEditBody, typed),
    send: (body) => team.edit(member.id, changedFields(body, [initial])).then(onSaved),
  });
  return (
    <FormProvider {...form}>
      <FormTextField
        name="displayName"
        label={t("memberName")}
        hint={member.email}
        autoCapitalize="words"
        autoComplete="off"
      />
      <RoleChoice />
      <FailureNote failure={failure} />
      <AppButton
        weight="filled"
        label={t("save")}
        disabled={offline}
        isBusy={isBusy}
        onPress={submit}
      />
    </FormProvider>
  );
}
