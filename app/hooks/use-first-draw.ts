import { useDeferredValue } from "react";

/** True while a component first draws. It then leaves out what is out of sight, which follows at once. */
export function useIsFirstDraw(): boolean {
  return useDeferredValue(false, true);
}
