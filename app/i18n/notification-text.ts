import type { TeamNotification } from "@domain/notifications";
import type { PushMessage } from "@/services/push/types";
import { dateText } from "./date-text";
import type { Translator } from "./translator";

const LINES_IN_SUMMARY = 6;

export function notificationMessage(
  t: Translator,
  { key, kind, reservation }: TeamNotification,
  today: string
): PushMessage {
  const { id, guestName, date, time, partySize, tableType } = reservation;
  const when = date === today ? time : `${dateText(t, date, "short")} ${time}`;
  return {
    key,
    title: t(`notification_${kind}`, { name: guestName }),
    body: [when, t("people", { count: partySize }), t(`table_${tableType}`)].join(" · "),
    reservationId: id,
  };
}

/** One message for any number of notifications, and none for none. */
export function summaryMessage(
  t: Translator,
  notifications: TeamNotification[],
  today: string
): PushMessage | undefined {
  const messages = notifications
    .slice(0, LINES_IN_SUMMARY)
    .map((notification) => notificationMessage(t, notification, today));
  if (notifications.length < 2) return messages[0];
  const lines = messages.map(({ title, body }) => `${title} · ${body}`);
  return {
    key: `summary:${messages[0]?.key}`,
    title: t("notificationSummary", { count: notifications.length }),
    body: [...lines, ...(notifications.length > lines.length ? ["…"] : [])].join("\n"),
  };
}
