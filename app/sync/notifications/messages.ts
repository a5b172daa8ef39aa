import { deservesSound, type BriefNotification } from "@domain/notifications";
import { wallClockAt } from "@domain/venue-time";
import { notificationText } from "@/i18n/notification-text";
import type { PushMessage } from "@/services/push/types";
import { useClock } from "@/stores/clock";
import { currentTranslator } from "@/stores/preferences";

export type Heading = Pick<PushMessage, "key" | "channel" | "toldAt">;

/** The server's reminders and the phone's own alarm meet under this key. */
export function headingOfMoment(moment: number): Heading {
  return { key: `reminders:${moment}`, channel: "reminders", toldAt: moment };
}

export function messageOf(
  { key, channel, toldAt }: Heading,
  briefs: BriefNotification[],
  isSilent = !briefs.some(deservesSound)
): PushMessage {
  const { date } = wallClockAt(toldAt, useClock.getState().offsets);
  const wording = notificationText(currentTranslator(), briefs, date);
  return { key, channel, toldAt, briefs, isSilent, ...wording };
}
