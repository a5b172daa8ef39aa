import type { BackupStatus } from "@domain/schemas/backups";
import { askServer } from "./client";

export const backupRequests = {
  status: (): Promise<BackupStatus> => askServer("GET", "/backups"),
};
