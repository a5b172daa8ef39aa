import { useState, type ReactNode } from "react";
import { saveSelf } from "@/actions/settings";
import { FailureNote } from "@/components/common/FailureNote";
import { Panel } from "@/components/common/Panel";
import { SavedMark } from "@/components/common/SavedMark";
import { Toggle } from "@/components/common/Toggle";
import { useAttempt, type Attempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { useSession } from "@/stores/session";

const TOGGLES = ["notifyNew", "notifyCancel", "notifyReminders"] as const;

function NotificationToggle({
  name,
  run,
}: {
  name: (typeof TOGGLES)[number];
  run: Attempt["run"];
}): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const isSaved = useSession(({ member }) => member?.[name] === true);
  const [unanswered, setUnanswered] = useState<boolean[]>([]);

  async function change(isOn: boolean): Promise<void> {
    setUnanswered((taps) => [...taps, isOn]);
    await run(() => saveSelf({ [name]: isOn }));
    setUnanswered((taps) => taps.slice(1));
  }

  return (
    <Toggle
      label={t(name)}
      isOn={unanswered.at(-1) ?? isSaved}
      disabled={offline}
      onChange={change}
    />
  );
}

export function NotificationSettings(): ReactNode {
  const t = useTranslator();
  const attempt = useAttempt();
  return (
    <Panel title={t("notifications")} aside={<SavedMark {...attempt} />}>
      {TOGGLES.map((name) => (
        <NotificationToggle key={name} name={name} run={attempt.run} />
      ))}
      <FailureNote failure={attempt.failure} />
    </Panel>
  );
}
