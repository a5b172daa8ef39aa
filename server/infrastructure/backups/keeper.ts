import { stat } from "node:fs/promises";
import { ONE_MINUTE_MS } from "@domain/days";
import type { BackupStatus } from "@domain/schemas/backups";
import { isoOf } from "@domain/venue-time";
import type { Clock } from "../clock";
import { databaseFileIn } from "../database/data-dir";
import type { RecurringJob } from "../scheduler";
import { checkDatabase, isDamage } from "./copies";
import {
  backupsFolderIn,
  backupsIn,
  fillSecondFolder,
  keepBackup,
  restoreAdvice,
  type BackupPlace,
} from "./folders";

const RETRY_MS = 10 * ONE_MINUTE_MS;

export interface BackupKeeper {
  jobs: RecurringJob[];
  status(): BackupStatus;
  /** Hears every fault, since a request may meet damage before the next check does. */
  notice(error: unknown): void;
}

/** For PostgreSQL, which has its own tools, and for a database in memory. */
export const NO_BACKUPS: BackupKeeper = {
  jobs: [],
  status: () => ({ state: "off", lastAt: null }),
  notice() {},
};

const hourOf = (instant: number): string => isoOf(instant).slice(0, 13);

export function backupKeeper(place: BackupPlace, clock: Clock): BackupKeeper {
  const { dataDir, backupDir } = place;
  let state: "ok" | "failing" | "damaged" = "ok";
  let lastAt: string | null = null;
  let doneHour: string | undefined;
  let isSecondFolderDue = false;
  let isSecondFolderFailing = false;

  async function backUp(now: number): Promise<void> {
    const [newest] = await backupsIn(backupsFolderIn(dataDir));
    lastAt = newest ? (await stat(newest.file)).mtime.toISOString() : null;
    // One copy an hour, so that a server that keeps restarting pushes none out.
    if (newest?.name.startsWith(hourOf(now)) && !newest.isBeforeUpgrade) {
      await checkDatabase(databaseFileIn(dataDir));
    } else {
      await keepBackup(place, "hourly", now);
      lastAt = isoOf(now);
    }
  }

  async function backUpOnceAnHour(): Promise<void> {
    const now = clock.now();
    try {
      if (state === "ok" && doneHour === hourOf(now)) return;
      await backUp(now);
      state = "ok";
      doneHour = hourOf(now);
    } catch (error) {
      const { message } = error as Error;
      state = isDamage(error) ? "damaged" : "failing";
      if (state === "failing") throw new Error(`The backup failed: ${message}`);
      throw new Error(`The database is damaged (${message}). ${await restoreAdvice(place)}`);
    } finally {
      isSecondFolderDue = true;
    }
  }

  async function copyToSecondFolder(): Promise<void> {
    if (!backupDir || !isSecondFolderDue) return;
    isSecondFolderDue = false;
    try {
      await fillSecondFolder(dataDir, backupDir);
      isSecondFolderFailing = false;
    } catch (error) {
      isSecondFolderFailing = true;
      throw new Error(`The copy to BACKUP_DIR ${backupDir} failed: ${(error as Error).message}`);
    }
  }

  return {
    // Two jobs, so that a second disk that hangs holds up no backup on the first.
    jobs: [
      { everyMs: RETRY_MS, run: backUpOnceAnHour },
      { everyMs: 0, run: copyToSecondFolder },
    ],
    status: () => ({
      state: state === "ok" && isSecondFolderFailing ? "second_folder_failing" : state,
      lastAt,
    }),
    notice(error) {
      if (isDamage(error)) state = "damaged";
    },
  };
}
