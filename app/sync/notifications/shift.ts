import { boundsOfNight, daysOfNight, nightAt } from "@domain/nights";
import { occupancyOf } from "@domain/occupancy";
import { nextArrivals } from "@domain/timeline";
import { percentText, tablesText } from "@/i18n/occupancy-text";
import { shiftService, type ShiftNotice } from "@/services/shift-service";
import { isInForeground } from "@/services/wake-ups";
import { serverNow, useClock } from "@/stores/clock";
import { useConnection } from "@/stores/connection";
import { currentTranslator, usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import type { Session } from "@/sync/session";
import { confirmedIn } from "./confirmed";
import { usePushToken } from "./registration";

/** It outlives a session that is only resumed, as it is when the app is swiped away and opened. */
let running: { endsAt: number; words: string } | undefined;
let isOverUntilOpened = false;

function nextArrivalText(session: Session, night: string, endsAt: number): string {
  const t = currentTranslator();
  if (useConnection.getState().offline) return t("shiftOffline");
  const tonight = confirmedIn(session, daysOfNight(night)).filter(
    ({ startsAt }) => Date.parse(startsAt) < endsAt
  );
  const next = nextArrivals(tonight, serverNow());
  if (!next[0]) return t("nobodyExpected");
  return `${t("nextUp")}: ${next[0].time} · ${next.map(({ guestName }) => guestName).join(", ")}`;
}

function occupancyText(session: Session): string {
  const t = currentTranslator();
  const { venue } = useSession.getState();
  const day = session.reservations.replica.day(useClock.getState().today);
  if (!venue || !day) return t("onShift");
  const { total, guests } = occupancyOf(day, venue);
  const figures = [percentText(t, total), tablesText(total), t("guests", { count: guests })];
  return `${t("occupancy")} ${figures.join(" · ")}`;
}

export async function endShift(): Promise<void> {
  if (!running) return;
  running = undefined;
  await shiftService?.end();
}

export function endShiftUntilOpened(): void {
  isOverUntilOpened = true;
}

export function allowShift(): void {
  isOverUntilOpened = false;
  // A phone that slept through 06:00 goes straight on to the new night's shift.
  if (running) running = { endsAt: Infinity, words: "" };
}

/** Starts, updates or ends the service, as the setting and the clock say. */
export async function keepShift(session: Session): Promise<void> {
  if (!shiftService) return;
  if (running && serverNow() >= running.endsAt) endShiftUntilOpened();
  if (!usePreferences.getState().worksShifts) allowShift();
  const isWanted = usePreferences.getState().worksShifts && usePushToken.getState().token;
  if (!isWanted || isOverUntilOpened) return endShift();
  if (!running && !isInForeground()) return;

  const t = currentTranslator();
  const { offsets } = useClock.getState();
  const night = nightAt(serverNow(), offsets);
  const endsAt = boundsOfNight(night, offsets).end;
  const notice: ShiftNotice = {
    title: occupancyText(session),
    body: nextArrivalText(session, night, endsAt),
    channelName: t("onShift"),
    endLabel: t("endShift"),
  };
  const words = JSON.stringify(notice);
  if (words === running?.words) return;
  await shiftService.show(notice);
  running = { endsAt, words };
}
