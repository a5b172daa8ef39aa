import { useEffect, useState } from "react";
import { useConnection } from "@/stores/connection";

export interface ServerRead<Value> {
  value?: Value;
  failure?: unknown;
  reload: () => void;
}

/** For what one screen alone shows. Reads again after each catch-up, and when `revision` changes. */
export function useServerRead<Value>(
  read: () => Promise<Value>,
  revision?: unknown
): ServerRead<Value> {
  const catchUps = useConnection((connection) => connection.catchUps);
  const [reloads, setReloads] = useState(0);
  const [outcome, setOutcome] = useState<Omit<ServerRead<Value>, "reload">>({});

  useEffect(() => {
    let isLatest = true;
    read().then(
      (value) => isLatest && setOutcome({ value }),
      (failure: unknown) => isLatest && setOutcome(({ value }) => ({ value, failure }))
    );
    return () => {
      isLatest = false;
    };
  }, [read, revision, catchUps, reloads]);

  return { ...outcome, reload: () => setReloads((count) => count + 1) };
}
