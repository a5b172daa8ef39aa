import { useEffect, useState } from "react";
import { UnsureWrite } from "@/api/client";

/** For the failure of a write that got no answer: what the server has said since. Otherwise undefined. */
export function useWriteOutcome(failure: unknown): "unsure" | "saved" | "notSaved" | undefined {
  const [verdict, setVerdict] = useState<{ on: UnsureWrite; isSaved: boolean }>();
  useEffect(() => {
    if (!(failure instanceof UnsureWrite)) return;
    void failure.isSaved.then((isSaved) => setVerdict({ on: failure, isSaved }));
  }, [failure]);
  if (!(failure instanceof UnsureWrite)) return undefined;
  if (verdict?.on !== failure) return "unsure";
  return verdict.isSaved ? "saved" : "notSaved";
}
