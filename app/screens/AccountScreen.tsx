import type { ReactNode } from "react";
import { NewPasswordForm } from "@/components/auth/NewPasswordForm";
import { SignOutButton } from "@/components/auth/SignOutButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { IconTile } from "@/components/common/IconTile";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { useSession } from "@/stores/session";

export function AccountScreen({ navigation }: StackProps<"Account">): ReactNode {
  const t = useTranslator();
  const { member, venue } = useSession();
  if (!member) return null;
  return (
    <ScrollingPage title={t("account")} onBack={navigation.goBack}>
      <Panel>
        <Box className="flex-row items-center gap-2.5">
          <IconTile name="person-outline" />
          <Box className="flex-1">
            <AppText size="heading" weight="heavy">
              {member.displayName}
            </AppText>
            <AppText size="label" ink="quiet">{`${venue?.name} · ${member.email}`}</AppText>
          </Box>
        </Box>
        <AppText size="label" ink="quiet">
          {t("signOutHint")}
        </AppText>
        <SignOutButton />
      </Panel>
      <NewPasswordForm email={member.email} />
    </ScrollingPage>
  );
}
