import type { PushMessage } from "./types";

/** What must not be told again after a message: its notices, and its own key if it rang. */
export function toldKeys({ key, isSilent, notices }: PushMessage): string[] {
  return [...notices.map((notice) => notice.key), ...(isSilent ? [] : [key])];
}
