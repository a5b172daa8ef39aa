import { useState, type ReactNode } from "react";
import type { Member } from "@domain/schemas/accounts";
import { AppButton } from "@/components/common/AppButton";
import { Confirmation } from "@/components/common/Confirmation";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { FailureNote } from "@/components/common/FailureNote";
import { Sheet } from "@/components/common/Sheet";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { team } from "@/actions/team";
import { MemberForm } from "./MemberForm";
import { MemberToggles } from "./MemberToggles";
import { OneTimeCode } from "./OneTimeCode";

export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [code, setCode] = useState<string | null>(null);
  const [isRemoving, setRemoving] = useState(false);
  const { run, isBusy, failure } = useAttempt();
  const name = member.displayName;
  const issueCode = async (): Promise<void> => setCode((await team.issueCode(member.id)).code);
  const remove = (): Promise<void> => team.remove(member.id).then(onClose);

  return (
    <Sheet title={code ? t("codeFor", { name }) : name} onClose={onClose} isLocked={isBusy}>
      {code !== null && <OneTimeCode code={code} email={member.email} />}
      {isRemoving && (
        <Confirmation
          detail={t("removeDetail", { name })}
          label={t("remove")}
          onPress={() => run(remove)}
          onCancel={() => setRemoving(false)}
          disabled={offline}
          isBusy={isBusy}
          failure={failure}
        />
      )}
      {code === null && !isRemoving && (
        <>
          <MemberForm member={member} onSaved={onClose} />
          <MemberToggles member={member} />
          <Box className="gap-2 border-t border-divider pt-3">
            <FailureNote failure={failure} />
            <AppButton
              icon="key-outline"
              label={t("newCode")}
              disabled={offline}
              isBusy={isBusy}
              onPress={() => run(issueCode)}
            />
            <AppText size="label" ink="quiet">
              {t("newCodeHint")}
            </AppText>
            <AppButton
              icon="trash-outline"
              tone="alert"
              label={t("removeMember")}
              disabled={offline}
              onPress={() => setRemoving(true)}
            />
          </Box>
        </>
      )}
    </Sheet>
  );
}
