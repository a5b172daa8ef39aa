import { ONE_HOUR_MS, ONE_MINUTE_MS } from "@domain/days";
import { steadinessOf } from "@server/infrastructure/clock";
import type { RecurringJob } from "@server/infrastructure/scheduler";
import type { Context } from "./context";
import { settleImports } from "./data/undo";
import { forgetPastNights } from "./door/past-nights";
import { applyPeriods } from "./guests/retention";
import { reminderRun } from "./notifications/reminders";
import { resumeRetimings } from "./venues/zone";

/** What the venues' own work needs done by the clock. */
export function venueJobs(context: Context): RecurringJob[] {
  const isClockSteady = steadinessOf(context.clock);
  return [
    { everyMs: 0, run: () => settleImports(context) },
    { everyMs: 0, run: reminderRun(context) },
    { everyMs: ONE_MINUTE_MS, run: () => resumeRetimings(context) },
    { everyMs: ONE_MINUTE_MS, run: () => forgetPastNights(context, isClockSteady()) },
    { everyMs: ONE_HOUR_MS, run: () => applyPeriods(context) },
  ];
}
