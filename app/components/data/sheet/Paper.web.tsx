import type { ReactNode } from "react";
import { shiftDay } from "@domain/days";
import { isAfterMidnight } from "@domain/nights";
import { occupancyOf } from "@domain/occupancy";
import type { Reservation, Venue } from "@domain/schemas/records";
import { meaningOf } from "@domain/statuses";
import { stayEndTime } from "@domain/tables/stays";
import { wallClockAt } from "@domain/venue-time";
import { useDay } from "@/hooks/use-day";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { readablePhone } from "@/i18n/phone-text";
import { partyNameText, tableNamesText } from "@/i18n/table-text";
import { useClock } from "@/stores/clock";
import { useReservations } from "@/stores/reservations";
import { pageFooter, PAPER_STYLE } from "./paper-style";
import { PaperFigures } from "./PaperFigures.web";

/** For what is taken by hand while the wifi is down. */
const SPARE_LINES = 4;
const HEADINGS = [
  "sheetTick",
  "importField_time",
  "importField_guestName",
  "sheetPeople",
  "sheetTable",
  "importField_phone",
  "importField_note",
] as const;

function PaperRow({ reservation, venue }: { reservation: Reservation; venue: Venue }): ReactNode {
  const t = useTranslator();
  const offsets = useClock((clock) => clock.offsets);
  const { time, partySize, tableType, phone, note, status } = reservation;
  const end = stayEndTime(reservation, venue, offsets);
  const place = [t(`type_${tableType}`), tableNamesText(t, venue, reservation)];
  return (
    <tr data-testid="sheet-row">
      <td className="tick">
        <span role="img" aria-label={t(`status_${status}`)}>
          {meaningOf(reservation).isPresent && "×"}
        </span>
      </td>
      <td className="time">
        <b>{time}</b>
        {end && `–${end}`}
      </td>
      <td className="name">
        <b>{partyNameText(t, reservation)}</b>
      </td>
      <td className="size" data-unit={t("sheetPeople")}>
        {partySize}
      </td>
      <td className="place">{place.filter(Boolean).join(", ")}</td>
      <td className="phone">{readablePhone(phone)}</td>
      <td className="note">{note}</td>
    </tr>
  );
}

interface PaperProps {
  date: string;
  day: readonly Reservation[];
  venue: Venue;
}

export function Paper({ date, day, venue }: PaperProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const { minute, offsets } = useClock();
  const morning = shiftDay(date, 1);
  const nextDay = useDay(morning);
  const storedAt = useReservations(({ reads, rightAt }) =>
    offline || reads[date] !== "done" ? rightAt[date] : undefined
  );
  const asOf = wallClockAt(storedAt ?? minute, offsets);

  const evening = day.filter(({ time }) => !isAfterMidnight(time));
  const night = [...evening, ...(nextDay ?? []).filter(({ time }) => isAfterMidnight(time))];
  const coming = night.filter((each) => !meaningOf(each).isCalledOff);
  const late = coming.filter((each) => each.date === morning);
  const cancelled = night
    .filter((each) => meaningOf(each).isCalledOff)
    .map((each) => `${each.time} ${partyNameText(t, each)}`);
  const rowOf = (each: Reservation): ReactNode => (
    <PaperRow key={each.id} reservation={each} venue={venue} />
  );

  return (
    <article className="paper" data-testid="night-sheet">
      <style>{PAPER_STYLE + pageFooter(dateText(t, date, "full"))}</style>
      <header>
        <div>
          <b>{venue.name}</b>
          <h2>{dateText(t, date, "full")}</h2>
        </div>
        {t("sheetAsOf", { date: dateText(t, asOf.date, "short"), time: asOf.time })}
      </header>
      <PaperFigures occupancy={occupancyOf(day, venue)} />
      <table>
        <thead>
          <tr>
            {HEADINGS.map((heading) => (
              <th key={heading}>{t(heading)}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {coming.filter((each) => each.date === date).map(rowOf)}
          {late.length > 0 && (
            <tr>
              <th colSpan={HEADINGS.length}>
                {t("sheetAfterMidnight", { date: dateText(t, morning, "full") })}
              </th>
            </tr>
          )}
          {late.map(rowOf)}
          {Array.from({ length: SPARE_LINES }, (_, line) => (
            <tr key={line} className="spare">
              <td className="tick">
                <span />
              </td>
              <td colSpan={HEADINGS.length - 1} />
            </tr>
          ))}
        </tbody>
      </table>
      {coming.length === 0 && <p>{t("sheetEmpty")}</p>}
      {!nextDay && (
        <p>
          <b>{t("sheetMorningUnknown")}</b>
        </p>
      )}
      {cancelled.length > 0 && <p>{t("sheetCancelled", { parties: cancelled.join(", ") })}</p>}
      {(late.length > 0 || evening.length < day.length) && <p>{t("sheetCountsDay")}</p>}
    </article>
  );
}
