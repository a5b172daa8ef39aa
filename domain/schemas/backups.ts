import * as z from "zod";

export const backupStatusRecord = z.object({
  state: z
    .enum(["ok", "failing", "second_folder_failing", "damaged", "off"])
    .describe('"off" where the server makes no backups, as with PostgreSQL'),
  lastAt: z.iso
    .datetime()
    .nullable()
    .describe("When the newest backup was made, or last found to hold all the data"),
});

export type BackupStatus = z.infer<typeof backupStatusRecord>;
