import { sql, type Expression, type RawBuilder, type SqlBool } from "kysely";
import { GUESTS_FOUND, RESERVATIONS_FOUND } from "@domain/limits";
import { NIGHT_STARTS_AT } from "@domain/nights";
import type { SearchResult } from "@domain/schemas/guests";
import type { Reservation } from "@domain/schemas/records";
import { searchTermsOf, type DigitRun, type SearchTerm } from "@domain/search";
import type { Store } from "@server/infrastructure/database/store";
import { reservationOf } from "@server/infrastructure/database/tables";
import { guestScopeOf, guestsById, type GuestScope } from "@server/queries/guests";
import type { Actor, Context } from "@server/services/context";

// With more guests than this, walking the days from tonight soon finds a full page. With fewer, it
// is quicker to read all their reservations.
const FEW_GUESTS = 200;
const LAST_CHARACTER = "\u{10ffff}";

const joined = (parts: Expression<unknown>[], word: string): RawBuilder<SqlBool> =>
  sql`(${sql.join(parts, sql.raw(` ${word} `))})`;

// A term holds only letters and digits, so none of it is a wildcard.
const holdsDigits = ({ digits, at }: DigitRun): Expression<SqlBool> =>
  sql`phone like ${`${at ? "_".repeat(at) : "%"}${digits}%`}`;

const fits = ({ wordStarts, digitRuns }: SearchTerm): Expression<SqlBool> =>
  joined(
    [
      ...wordStarts.map((start) => sql`"nameWords" like ${`% ${start}%`}`),
      ...digitRuns.map(holdsDigits),
    ],
    "or"
  );

function guestsWith(
  store: Store,
  venueId: string,
  { wordStarts, digitRuns }: SearchTerm
): Expression<unknown> {
  const byWord = wordStarts.map(
    (start) => sql`select "guestId" from "guestWords"
      where "venueId" = ${venueId} and word >= ${start} and word < ${start + LAST_CHARACTER}`
  );
  const shortest = digitRuns.at(-1);
  const byNumber =
    shortest &&
    sql`select id from guests where "venueId" = ${venueId}
    and ${store.contains(sql.ref("phone"), shortest.digits)}
    and ${joined(digitRuns.map(holdsDigits), "or")}`;
  return sql`select "guestId" from ${joined(byNumber ? [...byWord, byNumber] : byWord, "union all")} as found`;
}

/** The guests who may be meant, or null if they are many. */
async function fewCandidates(
  store: Store,
  venueId: string,
  terms: SearchTerm[]
): Promise<string[] | null> {
  const all = sql.join(
    terms.map((term) => guestsWith(store, venueId, term)),
    sql` intersect `
  );
  const { rows } = await sql<{ guestId: string }>`${all} limit ${FEW_GUESTS}`.execute(store.db);
  return rows.length < FEW_GUESTS ? rows.map(({ guestId }) => guestId) : null;
}

async function findReservations(
  { db }: Store,
  { tonight }: GuestScope,
  found: Expression<SqlBool>
): Promise<Reservation[]> {
  const reservations: Reservation[] = [];
  for (const [side, direction] of [
    [">=", "asc"],
    ["<", "desc"],
  ] as const) {
    const room = RESERVATIONS_FOUND - reservations.length;
    if (room === 0) break;
    const rows = await db
      .selectFrom("reservations")
      .selectAll()
      .where(found)
      .where(sql<SqlBool>`(date, time) ${sql.raw(side)} (${tonight}, ${NIGHT_STARTS_AT})`)
      .orderBy("date", direction)
      .orderBy("time", direction)
      .orderBy("createdAt", direction)
      .orderBy("id", direction)
      .limit(room)
      .execute();
    reservations.push(...rows.map(reservationOf));
  }
  return reservations;
}

export async function search(
  { store, clock }: Context,
  { venueId }: Actor,
  text: string
): Promise<SearchResult> {
  const terms = searchTermsOf(text);
  const candidates = terms.length > 0 ? await fewCandidates(store, venueId, terms) : [];
  if (candidates?.length === 0) return { guests: [], reservations: [] };
  const among = candidates
    ? sql`"guestId" in ${store.json.textsIn(JSON.stringify(candidates))}`
    : sql`"venueId" = ${venueId}`;
  const found = joined([among, ...terms.map(fits)], "and");
  const scope = await guestScopeOf(store, venueId, clock.now());
  const reservations = await findReservations(store, scope, found);

  const guestIds = new Set(reservations.flatMap(({ guestId }) => guestId ?? []));
  // One regular may fill the page of reservations, and must not hide a namesake.
  if (guestIds.size < GUESTS_FOUND && reservations.length === RESERVATIONS_FOUND) {
    const others = await store.db
      .selectFrom("reservations")
      .select("guestId")
      .distinct()
      .where(found)
      .orderBy("guestId")
      .limit(GUESTS_FOUND)
      .execute();
    for (const { guestId } of others) if (guestId) guestIds.add(guestId);
  }
  return {
    guests: await guestsById(store, scope, [...guestIds].slice(0, GUESTS_FOUND)),
    reservations,
  };
}
