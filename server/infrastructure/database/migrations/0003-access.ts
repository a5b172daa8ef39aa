import { sql, type Migration } from "kysely";
import { key, required } from "./columns";

export const access: Migration = {
  async up(db) {
    const { schema } = db;
    await schema.alterTable("accounts").addColumn("passwordSetAt", "text").execute();
    await schema.alterTable("members").addColumn("codeIssuedBy", "text").execute();
    await schema.alterTable("members").addColumn("setupDismissed", "integer").execute();
    await schema.alterTable("sessions").addColumn("startedAt", "text").execute();
    await schema
      .createTable("signInFailures")
      .addColumn("key", "text", key)
      .addColumn("count", "integer", required)
      .addColumn("since", "text", required)
      .execute();
    await schema.createTable("locks").addColumn("name", "text", key).execute();

    // Nobody knows who issued these codes, so it may have been the admin who is gone.
    await sql`
      update members set "codeHash" = null, "codeExpiresAt" = null
      where "venueId" in (
        select "venueId" from members
        where role = 'admin' and status = 'removed' and "authUid" is not null
      )`.execute(db);
  },
};
