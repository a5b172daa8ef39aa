import { useLayoutEffect } from "react";
import { guardAgainstDoubleTap } from "@/services/tap-guard";

/** Ignores a double tap's second half when the component comes or goes, or `content` changes. */
export function useDoubleTapGuard(content?: unknown): void {
  useLayoutEffect(() => {
    guardAgainstDoubleTap();
    return guardAgainstDoubleTap;
  }, [content]);
}
