import { isAfterMidnight, nightOf } from "@domain/nights";
import { isReminder, type BriefNotification } from "@domain/notifications";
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

const isRound = ({ kind, party }: BriefNotification): boolean =>
  kind === "new" && Boolean(party.seriesId);

function whenText(t: Translator, brief: BriefNotification, today: string): string {
  const { date, time } = brief.party;
  const day = date === today && !isRound(brief) ? "" : `${dateText(t, date, "short")} `;
  const night = isAfterMidnight(time) ? ` (${nightText(t, nightOf(brief.party))})` : "";
  const when = day + time + night;
  return isRound(brief) ? t("notifiedRound", { when }) : when;
}

function partyFacts(t: Translator, { kind, party }: BriefNotification): string[] {
  return [
    t("people", { count: party.partySize }),
    t(`table_${party.tableType}`),
    ...(isReminder(kind) && meaningOf(party).isPresent ? [t("status_arrived")] : []),
  ];
}

function summaryTitle(
  t: Translator,
  first: BriefNotification,
  briefs: BriefNotification[]
): string {
  const count = briefs.length;
  if (first.kind === "new") return t("notifiedNew", { count });
  const kind = briefs.every((brief) => brief.kind === first.kind) ? first.kind : "reminders";
  return t(`notification_${kind}`, { name: t("notifiedParties", { count }) });
}

/** The words for the notifications of one channel, as they read on the day `today`. */
export function notificationText(
  t: Translator,
  briefs: BriefNotification[],
  today: string
): Wording {
  const [first] = briefs as [BriefNotification];
  if (briefs.length === 1) {
    return {
      title: t(`notification_${isRound(first) ? "round" : first.kind}`, {
        name: first.party.guestName,
      }),
      body: [whenText(t, first, today), ...partyFacts(t, first)].join(" · "),
      reservationId: first.party.id,
    };
  }
  const lines = [...briefs]
    .sort((a, b) => Date.parse(a.party.startsAt) - Date.parse(b.party.startsAt))
    .slice(0, MOST_LINES)
    .map((brief) =>
      [whenText(t, brief, today), brief.party.guestName, ...partyFacts(t, brief)].join(" · ")
    );
  return {
    title: summaryTitle(t, first, briefs),
    body: [...lines, ...(briefs.length > lines.length ? ["…"] : [])].join("\n"),
  };
}
