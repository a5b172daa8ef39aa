import { describe, expect, test } from "vitest";
import { FRIDAY, fridayAt, guest, SATURDAY } from "@testing/fixtures";
import { shiftDay } from "@domain/days";
import { isFound, searchTermsOf } from "@domain/search";
import { transactInVenue } from "@server/services/context";
import { search } from "@server/services/guests/search";
import { insertReservations } from "@server/services/reservations/many";
import { fc } from "@testing/vitest/records";
import { withoutTimers } from "@testing/vitest/use-cases";
import { fieldsOf, listen, openLounge, outcome } from "@testing/vitest/lounge";

const find = (client, text) => client.ask("POST /search", { text });
const guestOf = (client, { guestId }) => client.ask(`GET /guests/${guestId}`);
const named = (guestName, line, more) => ({ guestName, phone: `0171 39200${line}`, ...more });

describe("search", () => {
  test("finds names and numbers as hosts spell them, and only in the caller's venue", async () => {
    const { admin, nobody } = await openLounge();
    await (await nobody.signUp("rival@example.com")).book(named("Yılmaz Müller Rival", 12));
    for (const [place, name] of [
      "Ayşe Yılmaz",
      "Jörg Müller",
      "Käthe Strauß",
      "İlker O'Brien-Işık",
    ].entries())
      await admin.book(named(name, 12 + place));
    const cases = {
      "Ayşe Yılmaz": [
        "yilmaz",
        "YILMAZ",
        "yıl ay",
        "0012",
        "+49 171 3920012",
        "0171/3920012",
        "0049 (0)171 3920012",
        "ayse 012",
      ],
      "Jörg Müller": ["mueller", "muller", "MÜLLER", "joerg mul"],
      "Käthe Strauß": ["strauss", "kaethe", "Strauß,"],
      "İlker O'Brien-Işık": ["ilker", "İLKER", "obrien", "o'brien", "isik"],
    };
    for (const [name, texts] of Object.entries(cases)) {
      for (const text of texts) {
        expect(await find(admin, text), text).toMatchObject({
          guests: [{ guestName: name }],
          reservations: [{ guestName: name }],
        });
      }
    }
    expect((await find(admin, "0171 39200")).guests).toHaveLength(4);
    for (const text of [
      "%%",
      "__",
      '""',
      "**",
      "m_ller",
      "ilmaz",
      "ayse muller",
      "rival",
      "12",
      "' or 1=1 --",
    ]) {
      expect(await find(admin, text), text).toEqual({ guests: [], reservations: [] });
    }
    expect(await fieldsOf(admin.send("POST /search", { text: " a " }))).toEqual({
      text: "too_short",
    });
  });

  test("agrees with the rule that devices use, in the same order, for rare and for common texts", async () => {
    const { context, actor } = await withoutTimers(fridayAt("12:00"));
    const name = fc.array(
      fc.constantFrom(
        "Müller",
        "Mueller",
        "Yılmaz",
        "Öz",
        "Ay",
        "Ayşe",
        "Groß-Weiß",
        "Ана",
        "Club 1907"
      ),
      { minLength: 1, maxLength: 2 }
    );
    const person = fc.record({
      name,
      line: fc.integer({ min: 10_000, max: 10_900 }),
      country: fc.constantFrom("49171", "90532"),
    });
    const rows = fc.sample(fc.noBias(person), 1200).map(({ name, line, country }, place) =>
      guest({
        guestName: name.join(" "),
        phone: `+${country}${line}`,
        date: shiftDay(FRIDAY, 20 - place),
        time: place % 2 ? "01:00" : "20:00",
      })
    );
    await transactInVenue(context, actor, (work, venue) =>
      insertReservations(work, venue, actor.memberId, rows)
    );
    const texts = [
      "mu",
      "mü",
      "muel",
      "oz ay",
      "weiss",
      "grossw",
      "ан",
      "1907",
      "171",
      "0532 101",
      "0090",
      "123",
      "10 42",
      "yil 105",
      "zz",
    ];
    for (const text of texts) {
      const matching = rows
        .filter((row) => isFound(searchTermsOf(text), row))
        .map(({ date }) => date);
      const expected = [
        ...matching.filter((date) => date >= FRIDAY).reverse(),
        ...matching.filter((date) => date < FRIDAY),
      ];
      expect(
        (await search(context, actor, text)).reservations.map(({ date }) => date),
        text
      ).toEqual(expected.slice(0, 50));
    }
  });

  test("names a guest whose bookings a regular has pushed off the page", async () => {
    const { admin } = await openLounge();
    await Promise.all(Array.from({ length: 50 }, () => admin.book(named("Can Kaya", 12))));
    await admin.book(named("Ece Kaya", 13, { date: SATURDAY }));
    expect((await find(admin, "kaya")).guests.map(({ guestName }) => guestName)).toEqual([
      "Can Kaya",
      "Ece Kaya",
    ]);
  });
});

describe("a guest", () => {
  test("is one number under its latest name, and each of its names finds it", async () => {
    const { admin, setClock } = await openLounge();
    const first = await admin.book({ guestName: "Ayşe", phone: "0171 3920013", date: SATURDAY });
    setClock(fridayAt("13:00"));
    const second = await admin.book({
      guestName: "Mert",
      phone: "+491713920013",
      tableType: "okey",
    });
    expect(await guestOf(admin, first)).toMatchObject({
      guestName: "Mert",
      reservations: [first, second],
    });
    expect(await find(admin, "ayse")).toMatchObject({
      guests: [{ id: first.guestId, latest: { id: second.id, tableType: "okey", partySize: 4 } }],
      reservations: [first],
    });
  });

  test("has a no-show only once a night is over in which somebody arrived", async () => {
    const { admin, setClock } = await openLounge();
    const book = (date, time, status) => admin.book({ date, time, status });
    const missed = await book(FRIDAY, "23:45");
    await book(SATURDAY, "00:15", "arrived");
    await book(SATURDAY, "20:00");
    await book(SATURDAY, "21:00", "cancelled");
    setClock(`${SATURDAY}T05:59+01:00`);
    expect(await guestOf(admin, missed)).toMatchObject({ noShows: 0 });
    setClock("2027-01-20T12:00Z");
    expect(await guestOf(admin, missed)).toMatchObject({
      visits: 1,
      noShows: 1,
      cancellations: 1,
      lastVisit: SATURDAY,
    });
  });

  test("follows a corrected number, and goes with their last booking, note and all", async () => {
    const { admin, nobody, query } = await openLounge();
    const device = await listen(admin);
    const [right, wrong] = [
      await admin.book(named("Ayşe", 12)),
      await admin.book(named("Tippfehler", 21)),
    ];
    const marks = () => admin.ask(`GET /guest-marks?from=${FRIDAY}&to=${FRIDAY}`);
    expect(await marks()).toEqual([]);
    const noted = await admin.ask(`PATCH /guests/${wrong.guestId}`, { note: "Nussallergie" });
    expect(await marks()).toEqual([{ ...noted, note: "Nussallergie" }]);

    const rival = await nobody.signUp("rival@example.com");
    for (const [method, body] of [["GET"], ["PATCH", { note: "x" }], ["DELETE"]]) {
      expect(await outcome(rival.send(`${method} /guests/${wrong.guestId}`, body))).toBe(
        "404 not_found"
      );
    }

    expect(await admin.edit(wrong, { phone: right.phone })).toMatchObject({
      guestId: right.guestId,
    });
    expect(await device.hears("guest:changed", 2)).toEqual([{ id: noted.id }, { id: noted.id }]);
    expect(await query("select id, note from guests")).toEqual([{ id: right.guestId, note: null }]);
    await admin.remove(wrong);
    expect(await query(`select word from "guestWords"`)).toEqual([{ word: "ayse" }]);
  });
});
