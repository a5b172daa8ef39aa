import type { RecurringJob } from "@server/infrastructure/scheduler";
import type { Context } from "./context";
import { sendDueReminders } from "./notifications/reminders";

/** What the venues' own work needs done by the clock. */
export function venueJobs(context: Context): RecurringJob[] {
  return [{ everyMs: 0, run: () => sendDueReminders(context) }];
}
