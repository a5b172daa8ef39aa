import { useState, type ReactNode } from "react";
import { FailureNote } from "@/components/common/FailureNote";
import { Toggle } from "@/components/common/Toggle";
import type { Attempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";

const TOGGLES = ["notifyNew", "notifyCancel", "notifyReminders"] as const;
type Toggles = Record<(typeof TOGGLES)[number], boolean>;

interface NotificationTogglesProps {
  stored: Toggles;
  attempt: Attempt;
  /** `stored` has the change by the time that this resolves. */
  save: (change: Partial<Toggles>) => Promise<unknown>;
}

/** A tap shows at once, and gives way to what is stored when its answer has come. */
export function NotificationToggles({
  stored,
  attempt,
  save,
}: NotificationTogglesProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [unanswered, setUnanswered] = useState<Partial<Toggles>[]>([]);
  const shown: Toggles = Object.assign({}, stored, ...unanswered);

  async function tap(change: Partial<Toggles>): Promise<void> {
    setUnanswered((taps) => [...taps, change]);
    await attempt.run(() => save(change));
    setUnanswered((taps) => taps.slice(1));
  }

  return (
    <>
      {TOGGLES.map((name) => (
        <Toggle
          key={name}
          label={t(name)}
          isOn={shown[name]}
          disabled={offline}
          onChange={(isOn) => tap({ [name]: isOn })}
        />
      ))}
      <FailureNote failure={attempt.failure} />
    </>
  );
}
