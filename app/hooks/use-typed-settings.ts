import { useRef, useState } from "react";
import { useAttempt, type Attempt } from "./use-attempt";

// Long enough that the team doesn't see the 1 of a 12 being typed.
const TYPING_PAUSE_MS = 500;

export type TypedSettings = Record<string, string>;

interface SavedAsTyped extends Omit<Attempt, "run"> {
  /** What was typed and is not stored yet, by field. */
  unsaved: TypedSettings;
  change: (field: string, text: string) => void;
  retry: () => void;
}

/** Fields that save themselves after a pause. One that is invalid or failed keeps its text. */
export function useTypedSettings(
  isValid: (text: string) => boolean,
  send: (typed: TypedSettings) => Promise<void>
): SavedAsTyped {
  const [unsaved, setUnsaved] = useState<TypedSettings>({});
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { run, isBusy, hasSucceeded, failure } = useAttempt();

  async function save(typed: TypedSettings): Promise<void> {
    const valid = Object.fromEntries(Object.entries(typed).filter(([, text]) => isValid(text)));
    if (Object.keys(valid).length === 0) return;
    await send(valid);
    setUnsaved((latest) =>
      Object.fromEntries(Object.entries(latest).filter(([field, text]) => text !== valid[field]))
    );
  }

  function change(field: string, text: string): void {
    const typed = { ...unsaved, [field]: text };
    setUnsaved(typed);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => run(() => save(typed)), TYPING_PAUSE_MS);
  }

  return {
    unsaved,
    change,
    retry: () => run(() => save(unsaved)),
    isBusy,
    hasSucceeded: hasSucceeded && Object.keys(unsaved).length === 0,
    failure,
  };
}
