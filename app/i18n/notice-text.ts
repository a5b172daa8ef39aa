import type { Notice } from "@domain/notices";
import type { PushMessage } from "@/services/push/types";
import { dateText } from "./date-text";
import type { Translator } from "./translator";

const LINES_IN_SUMMARY = 6;

export function noticeMessage(
  t: Translator,
  { key, kind, reservation }: Notice,
  today: string
): PushMessage {
  const { id, guestName, date, time, partySize, tableType } = reservation;
  const when = date === today ? time : `${dateText(t, date, "short")} ${time}`;
  return {
    key,
    title: t(`notice_${kind}`, { name: guestName }),
    body: [when, t("people", { count: partySize }), t(`table_${tableType}`)].join(" · "),
    reservationId: id,
  };
}

/** One message for any number of notices, and none for none. */
export function summaryMessage(
  t: Translator,
  notices: Notice[],
  today: string
): PushMessage | undefined {
  const messages = notices
    .slice(0, LINES_IN_SUMMARY)
    .map((notice) => noticeMessage(t, notice, today));
  if (notices.length < 2) return messages[0];
  const lines = messages.map(({ title, body }) => `${title} · ${body}`);
  return {
    key: `summary:${messages[0]?.key}`,
    title: t("noticeSummary", { count: notices.length }),
    body: [...lines, ...(notices.length > lines.length ? ["…"] : [])].join("\n"),
  };
}
