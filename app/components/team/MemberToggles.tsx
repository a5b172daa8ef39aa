import type { ReactNode } from "react";
import type { Member } from "@domain/schemas/accounts";
import { team } from "@/actions/team";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { SavedMark } from "@/components/common/SavedMark";
import { NotificationToggles } from "@/components/settings/NotificationToggles";
import { useAttempt } from "@/hooks/use-attempt";
import { useTranslator } from "@/hooks/use-translator";

/** Staff have no toggles of their own, so an admin sets them here. */
export function MemberToggles({ member }: { member: Member }): ReactNode {
  const t = useTranslator();
  const attempt = useAttempt();
  return (
    <Box className="border-t border-divider pt-3">
      <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" aria-level={3} size="label" weight="strong" ink="quiet">
          {t("notifications")}
        </AppText>
        <SavedMark {...attempt} />
      </Box>
      <NotificationToggles
        stored={member}
        attempt={attempt}
        save={(change) => team.edit(member.id, change)}
      />
    </Box>
  );
}
