import type { Migration } from "kysely";

export const plainNames: Migration = {
  async up({ schema }) {
    await schema.alterTable("signIns").renameTo("sessions").execute();
    await schema.alterTable("notices").renameTo("notifications").execute();
    await schema.alterTable("notifications").renameColumn("signInId", "sessionId").execute();
  },
};
