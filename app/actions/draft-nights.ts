import { shiftDay } from "@domain/days";
import { ALL_NIGHT, hoursOfNight, openQuarters, type OpeningTimes } from "@domain/hours";
import {
  isAfterMidnight,
  minuteOfNight,
  nightAt,
  nightOf,
  nightOn,
  startOfQuarter,
  wallClockIn,
  type Night,
  type Quarter,
} from "@domain/nights";
import { instantOf, type WallClock } from "@domain/venue-time";
import { useClock } from "@/stores/clock";

const USUAL_TIME = "20:00";
/** Where the chips begin for a venue that has set no hours. */
const FIRST_CHIP = "12:00";

export interface DraftMoment extends WallClock {
  namedDate: string | null;
}

/** Undefined while a browser's date field is empty, or its year is half typed. */
export function nightOfDraft(moment: WallClock): string | undefined {
  return /^20\d\d-\d\d-\d\d$/.test(moment.date) ? nightOf(moment) : undefined;
}

export function withDayChip({ time, namedDate }: DraftMoment, night: string): DraftMoment {
  return { ...wallClockIn(night, time), namedDate: namedDate && night };
}

export function withTimeChip({ date, time }: WallClock): DraftMoment {
  return { date, time, namedDate: null };
}

export function withPickedDate({ time }: DraftMoment, date: string): DraftMoment {
  return { date, time, namedDate: isAfterMidnight(time) ? date : null };
}

/** The night stays, unless that would move the reservation to a past date. */
export function withPickedTime(
  moment: DraftMoment,
  time: string,
  storedDate?: string
): DraftMoment {
  const night = nightOfDraft(moment);
  const inNight = night ? wallClockIn(night, time).date : moment.date;
  const isPast = inNight < useClock.getState().today && inNight !== storedDate;
  return {
    date: isPast ? moment.date : inNight,
    time,
    namedDate: isAfterMidnight(time) ? (moment.namedDate ?? moment.date) : null,
  };
}

/** The two moments that the host may mean, or none when there is nothing to ask. */
export function nightChoices(moment: DraftMoment): WallClock[] {
  const { namedDate, time } = moment;
  if (!namedDate) return [];
  const { minute, offsets } = useClock.getState();
  const isAheadTonight =
    nightOf(moment) === nightAt(minute, offsets) &&
    instantOf(moment, offsets) >= startOfQuarter(minute);
  return isAheadTonight ? [] : [namedDate, shiftDay(namedDate, 1)].map((date) => ({ date, time }));
}

/** The quarter hours of a night that are open and not yet over. */
export function offeredQuarters(venue: OpeningTimes, night: Night, now: number): Quarter[] {
  const first = hoursOfNight(venue, night.date) === ALL_NIGHT ? minuteOfNight(FIRST_CHIP) : 0;
  return openQuarters(venue, night).filter(
    ({ at, time }) => at >= startOfQuarter(now) && minuteOfNight(time) >= first
  );
}

/** What a blank form proposes for a night: 20:00, or the nearest time that is open and ahead. */
export function proposedMoment(venue: OpeningTimes, date: string): WallClock {
  const { minute, offsets } = useClock.getState();
  const night = nightOn(date, offsets);
  const ahead = (quarters: readonly Quarter[]): Quarter[] =>
    quarters.filter(({ at }) => at >= minute);
  const open = ahead(openQuarters(venue, night));
  const among = open.length > 0 ? open : ahead(night.quarters);
  const usual = among.find(({ time }) => minuteOfNight(time) >= minuteOfNight(USUAL_TIME));
  const proposed = usual ?? among.at(-1) ?? { date, time: USUAL_TIME };
  return { date: proposed.date, time: proposed.time };
}
