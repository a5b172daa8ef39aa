import { sql, type Expression, type SqlBool } from "kysely";
import { nightAt } from "@domain/nights";
import type { FoundGuest } from "@domain/schemas/guests";
import { preparedQuery } from "@server/infrastructure/database/prepared-query";
import type { Store } from "@server/infrastructure/database/store";
import { isNoShow, statusMeans } from "./reservations";
import { offsetsOfVenue } from "./venues";

type GuestRow = Omit<FoundGuest, "latest"> &
  Omit<FoundGuest["latest"], "id"> & { latestId: string };

// A booking that was imported after its date is as old as that date.
const TAKEN_AT = sql`case when "createdAt" < "startsAt" then "createdAt" else "startsAt" end`;

const countOf = (condition: Expression<SqlBool>): Expression<number> =>
  sql`count(*) filter (where ${condition})`;

const readGuestRows = preparedQuery<Record<"venueId" | "tonight" | "ids", string>, GuestRow>(
  ({ db, json }, argument) => {
    const counts = db
      .selectFrom("reservations")
      .select([
        "guestId",
        sql<number>`${countOf(statusMeans("isPresent"))}`.as("visits"),
        sql<number>`${countOf(isNoShow(argument("tonight")))}`.as("noShows"),
        sql<number>`${countOf(statusMeans("isCalledOff"))}`.as("cancellations"),
        sql<string | null>`max(date) filter (where ${statusMeans("isPresent")})`.as("lastVisit"),
      ])
      .where("guestId", "in", json.textsIn(argument("ids")))
      .groupBy("guestId");
    return (
      db
        .selectFrom(counts.as("counts"))
        .innerJoin("guests", "guests.id", "counts.guestId")
        .innerJoin("reservations as latest", (join) =>
          join.on("latest.id", "=", ({ selectFrom }) =>
            selectFrom("reservations")
              .select("reservations.id")
              .whereRef("reservations.guestId", "=", "counts.guestId")
              .orderBy(TAKEN_AT, "desc")
              .orderBy("reservations.startsAt", "desc")
              .orderBy("reservations.id")
              .limit(1)
          )
        )
        .select(["guests.id", "guestName", "guests.phone", "guests.note"])
        .select(["visits", "noShows", "cancellations", "lastVisit"])
        .select(["latest.id as latestId", "tableType", "partySize"])
        // As an expression, so that the plan starts from the ids and not from the venue's guests.
        .where(sql`guests."venueId" || ''`, "=", argument("venueId"))
    );
  }
);

/** In the order of `ids`. Those that are not the venue's are left out. */
export async function guestsById(
  store: Store,
  { venueId, tonight }: GuestScope,
  ids: string[]
): Promise<FoundGuest[]> {
  const rows = await readGuestRows({ store }, { venueId, tonight, ids: JSON.stringify(ids) });
  const found = new Map(rows.map((row) => [row.id, row]));
  return ids
    .flatMap((id) => found.get(id) ?? [])
    .map(({ latestId, tableType, partySize, ...guest }) => ({
      ...guest,
      latest: { id: latestId, tableType, partySize },
    }));
}

export interface GuestScope {
  venueId: string;
  tonight: string;
}

const readZone = preparedQuery<{ venueId: string }, { timezone: string }>(({ db }, argument) =>
  db.selectFrom("venues").select("timezone").where("id", "=", argument("venueId"))
);

export async function guestScopeOf(
  store: Store,
  venueId: string,
  now: number
): Promise<GuestScope> {
  const [venue] = await readZone({ store }, { venueId });
  return { venueId, tonight: nightAt(now, offsetsOfVenue(venue!, now)) };
}
