import { useState, type ReactNode } from "react";
import type { Member } from "@domain/schemas/accounts";
import { team } from "@/actions/team";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { FailureNote } from "@/components/common/FailureNote";
import { SavedMark } from "@/components/common/SavedMark";
import { Toggle } from "@/components/common/Toggle";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";

const TOGGLES = ["notifyNew", "notifyCancel", "notifyReminders"] as const;
type ToggleName = (typeof TOGGLES)[number];

/** Staff have no toggles of their own, so an admin sets them here. */
export function MemberToggles({ member }: { member: Member }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const attempt = useAttempt();
  const [chosen, setChosen] = useState<Partial<Pick<Member, ToggleName>>>({});

  function change(name: ToggleName, isOn: boolean): void {
    setChosen((earlier) => ({ ...earlier, [name]: isOn }));
    void attempt.run(() =>
      team.edit(member.id, { [name]: isOn }).catch((failure: unknown) => {
        setChosen((earlier) => ({ ...earlier, [name]: undefined }));
        throw failure;
      })
    );
  }

  return (
    <Box className="border-t border-divider pt-3">
      <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" aria-level={3} size="label" weight="strong" ink="quiet">
          {t("notifications")}
        </AppText>
        <SavedMark {...attempt} />
      </Box>
      {TOGGLES.map((name) => (
        <Toggle
          key={name}
          label={t(name)}
          isOn={chosen[name] ?? member[name]}
          disabled={offline}
          onChange={(isOn) => change(name, isOn)}
        />
      ))}
      <FailureNote failure={attempt.failure} />
    </Box>
  );
}
