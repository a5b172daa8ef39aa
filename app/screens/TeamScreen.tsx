import { useState, type ReactNode } from "react";
import type { Member } from "@domain/schemas/accounts";
import { LinkLine } from "@/components/common/LinkLine";
import { Panel } from "@/components/common/Panel";
import { ReadProgress } from "@/components/common/ReadProgress";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { InviteForm } from "@/components/team/InviteForm";
import { MemberSheet } from "@/components/team/MemberSheet";
import { useServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { useSession } from "@/stores/session";
import { team } from "@/actions/team";

export function TeamScreen({ navigation }: StackProps<"Team">): ReactNode {
  const t = useTranslator();
  const ownId = useSession(({ member }) => member?.id);
  const members = useServerRead({ key: ["team"], read: team.list });
  const [openedId, open] = useState<string | null>(null);
  const opened = members.value?.find(({ id }) => id === openedId);

  const detailOf = ({ role, status, email }: Member): string =>
    [t(`role_${role}`), status === "invited" && t("invited"), email].filter(Boolean).join(" · ");
  return (
    <ScrollingPage title={t("team")} onBack={navigation.goBack}>
      <Panel title={t("members")}>
        {members.value?.map((member) => (
          <LinkLine
            key={member.id}
            title={
              member.id === ownId ? t("you", { name: member.displayName }) : member.displayName
            }
            detail={detailOf(member)}
            onPress={() => open(member.id)}
          />
        ))}
        <ReadProgress read={members} />
      </Panel>
      <InviteForm />
      {opened && <MemberSheet member={opened} onClose={() => open(null)} />}
    </ScrollingPage>
  );
}
