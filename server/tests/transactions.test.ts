import { sql } from "kysely";
import { expect, test } from "vitest";
import { FRIDAY, fridayAt, guest } from "@testing/fixtures";
import { POSTGRES_URL } from "@testing/vitest/lounge";
import { fc } from "@testing/vitest/records";
import { ownStore, withoutTimers } from "@testing/vitest/use-cases";
import { transact } from "@server/services/context";
import { reminderCandidates } from "@server/services/notifications/reminders";
import { listReservations } from "@server/services/reservations/reads";
import { createReservation } from "@server/services/reservations/reservations";

const addAccount = (db, id, passwordHash = "") =>
  db.insertInto("accounts").values({ id, email: id, passwordHash }).execute();
const storedIds = async ({ db }) =>
  (await db.selectFrom("accounts").select("id").execute()).map(({ id }) => id).sort();
const answeredIds = (results) => results.flatMap(({ value }) => value ?? []).sort();

test("of writes that arrive together, exactly those that succeed are stored", async () => {
  const store = await ownStore();
  const fates = fc.array(fc.constantFrom("succeeds", "throws", "breaks a constraint"), {
    maxLength: 200,
    size: "max",
  });
  const property = fc.asyncProperty(fates, async (plan) => {
    await store.write((db) => db.deleteFrom("accounts").execute());
    const results = await Promise.allSettled(
      plan.map((fate, index) =>
        store.write(async (db) => {
          await addAccount(db, String(index));
          if (fate === "throws") throw new Error(fate);
          if (fate === "breaks a constraint") await addAccount(db, String(index));
          return String(index);
        })
      )
    );
    expect(results.map(({ status }) => status === "fulfilled")).toEqual(
      plan.map((fate) => fate === "succeeds")
    );
    expect(await storedIds(store)).toEqual(answeredIds(results));
  });
  await fc.assert(property, { numRuns: 10 });
});

test.skipIf(POSTGRES_URL)(
  "a full database answers no write that it lost, and recovers when there is room",
  async () => {
    const store = await ownStore();
    const [{ page_count }] = (await sql`pragma page_count`.execute(store.db)).rows;
    await sql.raw(`pragma max_page_count = ${page_count + 4}`).execute(store.db);
    const add = (id, size) =>
      store.write((db) => addAccount(db, id, "x".repeat(size)).then(() => id));
    const results = await Promise.allSettled([add("small", 1), add("large", 1e6), add("later", 1)]);
    expect(store.isOutage(results[1].reason)).toBe(true);
    expect(await storedIds(store)).toEqual(answeredIds(results));
    await sql`pragma max_page_count = 100000`.execute(store.db);
    expect(await add("large", 1e6)).toBe("large");
  }
);

test("nothing is sent for a transaction that fails", async () => {
  const { context, sent } = await withoutTimers(fridayAt("12:00"));
  const failing = transact(context, async ({ sender }) => {
    sender.send(["device"], { kind: "new" });
    throw new Error("undone");
  });
  await expect(failing).rejects.toThrow("undone");
  expect(sent).toEqual([]);
});

test("a failure to notify does not fail the write", async () => {
  const { context, actor, faults } = await withoutTimers(fridayAt("12:00"));
  context.sender.send = () => {
    throw new Error("no transport");
  };
  const colleague = { ...actor, memberId: "a colleague" };
  expect((await createReservation(context, colleague, guest())).isNew).toBe(true);
  expect(faults).toEqual([new Error("no transport")]);
});

test.skipIf(POSTGRES_URL)(
  "the day list and the scheduler search an index, and sort nothing",
  async () => {
    const store = await ownStore();
    const plans = [];
    const explaining = store.db.withPlugin({
      transformQuery: ({ node }) =>
        node.orderBy
          ? node
          : {
              ...node,
              explain: { kind: "ExplainNode", options: sql`query plan`.toOperationNode() },
            },
      async transformResult({ result }) {
        plans.push(result.rows.map(({ detail }) => detail).join("; "));
        return { rows: [{ list: "[]" }] };
      },
    });
    await listReservations(
      { store: { ...store, db: explaining } },
      { venueId: "" },
      { from: FRIDAY, to: FRIDAY }
    );
    await reminderCandidates(explaining, fridayAt("12:00"));
    expect(plans[0]).toContain(
      "USING INDEX reservationsInListOrder (venueId=? AND date>? AND date<?)"
    );
    expect(plans[0]).not.toContain("TEMP B-TREE");
    expect(plans[1]).toBe(
      "SEARCH reservations USING INDEX reservationsToRemind (startsAt>? AND startsAt<?)"
    );
  }
);
