import { boundsOfNight, daysOfNight, nightAt } from "@domain/nights";
import { occupancyOf } from "@domain/occupancy";
import { nextArrivals } from "@domain/timeline";
import { percentText, tablesText } from "@/i18n/occupancy-text";
import type { ShiftNotification, ShiftService } from "@/services/shift-service";
import { isInForeground } from "@/services/wake-ups";
import { serverNow, useClock } from "@/stores/clock";
import { useConnection } from "@/stores/connection";
import { currentTranslator, usePreferences } from "@/stores/preferences";
import { usePushToken } from "@/stores/push-token";
import { useSession } from "@/stores/session";
import type { Session } from "@/sync/session";
import { confirmedIn } from "./confirmed";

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

export class Shift {
  private running?: { endsAt: number; shown: string };
  private isOverUntilOpened = false;

  constructor(
    private readonly session: Session,
    private readonly service: ShiftService
  ) {}

  endUntilOpened(): void {
    this.isOverUntilOpened = true;
  }

  allow(): void {
    this.isOverUntilOpened = false;
    // A phone that slept through 06:00 goes straight on to the new night's shift.
    if (this.running) this.running = { endsAt: Infinity, shown: "" };
  }

  /** Starts, updates or ends the service, as the sign-in, the setting and the clock say. */
  async keep(): Promise<void> {
    const { worksShifts } = usePreferences.getState();
    if (this.running && serverNow() >= this.running.endsAt) this.endUntilOpened();
    if (!worksShifts) this.allow();
    const isWanted = worksShifts && usePushToken.getState().token && !this.session.hasEnded;
    if (!isWanted || this.isOverUntilOpened) return this.end();
    if (!this.running && !isInForeground()) return;

    const t = currentTranslator();
    const { offsets } = useClock.getState();
    const night = nightAt(serverNow(), offsets);
    const endsAt = boundsOfNight(night, offsets).end;
    const notification: ShiftNotification = {
      title: occupancyText(this.session),
      body: nextArrivalText(this.session, night, endsAt),
      channelName: t("onShift"),
      endLabel: t("endShift"),
    };
    const shown = JSON.stringify(notification);
    if (shown === this.running?.shown) return;
    await this.service.show(notification);
    this.running = { endsAt, shown };
  }

  private async end(): Promise<void> {
    if (!this.running) return;
    this.running = undefined;
    await this.service.end();
  }
}
