import type { PushMessage } from "./types";

/** What must not be told again after a message: its notifications, and its own key if it rang. */
export function toldKeys({ key, isSilent, briefs }: PushMessage): string[] {
  return [...briefs.map((brief) => brief.key), ...(isSilent ? [] : [key])];
}
