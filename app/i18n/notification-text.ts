import { isAfterMidnight, nightOf } from "@domain/nights";
import { isReminder, type Notice } from "@domain/notifications";
import { meaningOf } from "@domain/statuses";
import { dateText, nightText } from "./date-text";
import type { Translator } from "./translator";

/** More than any tray shows. */
const MOST_LINES = 40;

interface Wording {
  title: string;
  body: string;
  reservationId?: string;
}

const isRound = ({ kind, party }: Notice): boolean => kind === "new" && Boolean(party.seriesId);

function whenText(t: Translator, notice: Notice, today: string): string {
  const { date, time } = notice.party;
  const day = date === today && !isRound(notice) ? "" : `${dateText(t, date, "short")} `;
  const night = isAfterMidnight(time) ? ` (${nightText(t, nightOf(notice.party))})` : "";
  const when = day + time + night;
  return isRound(notice) ? t("notifiedRound", { when }) : when;
}

function partyFacts(t: Translator, { kind, party }: Notice): string[] {
  return [
    t("people", { count: party.partySize }),
    t(`table_${party.tableType}`),
    ...(isReminder(kind) && meaningOf(party).isPresent ? [t("status_arrived")] : []),
  ];
}

function summaryTitle(t: Translator, first: Notice, notices: Notice[]): string {
  const count = notices.length;
  if (first.kind === "new") return t("notifiedNew", { count });
  const kind = notices.every((notice) => notice.kind === first.kind) ? first.kind : "reminders";
  return t(`notification_${kind}`, { name: t("notifiedParties", { count }) });
}

/** The words for the notices of one channel, as they read on the day `today`. */
export function notificationText(t: Translator, notices: Notice[], today: string): Wording {
  const [first] = notices as [Notice];
  if (notices.length === 1) {
    return {
      title: t(`notification_${isRound(first) ? "round" : first.kind}`, {
        name: first.party.guestName,
      }),
      body: [whenText(t, first, today), ...partyFacts(t, first)].join(" · "),
      reservationId: first.party.id,
    };
  }
  const lines = [...notices]
    .sort((a, b) => Date.parse(a.party.startsAt) - Date.parse(b.party.startsAt))
    .slice(0, MOST_LINES)
    .map((notice) =>
      [whenText(t, notice, today), notice.party.guestName, ...partyFacts(t, notice)].join(" · ")
    );
  return {
    title: summaryTitle(t, first, notices),
    body: [...lines, ...(notices.length > lines.length ? ["…"] : [])].join("\n"),
  };
}
