import assert from "node:assert/strict";
import { shiftDay } from "@domain/days";
import type { SignedInClient } from "@testing/client";
import { fetchExport, sendFile } from "@testing/files";
import { PASSWORD, realTomorrow } from "@testing/fixtures";
import type { SoundRequest } from "./malformed-requests";

interface Operation {
  requestBody?: object;
  security: object[];
  parameters?: { name: string; in: string }[];
}

const PARTY = { tableType: "okey", partySize: 4, guestName: "Lena Vogt" };
const TABLES = { minutes: 90, tableNumbers: [1, 2] };

function bodiesFor(email: string, date: string): Record<string, object> {
  const waiting = { ...PARTY, phone: "0171 3920012" };
  const booking = { ...waiting, ...TABLES, time: "20:00", note: "Fenster" };
  const account = { email: "new@example.com", password: PASSWORD };
  const hours = { opens: "17:00", closes: "02:00" };
  const id = crypto.randomUUID();
  return {
    "POST /auth/signup": { ...account, venueName: "Zwei", timezone: "Europe/Istanbul" },
    "POST /auth/signin": { ...account, email, code: "" },
    "POST /auth/password": { password: PASSWORD, newPassword: "another horse" },
    "POST /reservations": { ...booking, date, id },
    "PATCH /reservations/{id}": { ...booking, date, later: true, ifVersion: 2 },
    "POST /reservations/{id}/status": { status: "cancelled", tableNumbers: [1], later: true },
    "POST /reservations/{id}/left": { left: true },
    "POST /series": { ...booking, id, dates: [date, shiftDay(date, 7)] },
    "POST /walk-ins": { ...PARTY, ...TABLES, id },
    "PATCH /walk-ins/{id}": { ...PARTY, ...TABLES, ifVersion: 1 },
    "POST /walk-ins/{id}/left": { left: true },
    "POST /waiting": { ...waiting, id, joinedAt: new Date().toISOString() },
    "PATCH /waiting/{id}": { ...waiting, ifVersion: 1 },
    "POST /waiting/{id}/seat": { tableNumbers: [1] },
    "POST /search": { text: "Lena" },
    "PATCH /guests/{id}": { note: "Stammgast" },
    "PATCH /venue": {
      name: "Zwei",
      timezone: "UTC",
      capacityNormal: 1,
      stayOkey: 120,
      tableNames: { okey: ["Terrasse"] },
      hoursByWeekday: [null, null, null, null, null, null, hours],
      hoursByDate: [{ ...hours, date }],
      closures: [{ from: date, to: date }],
      keepGuestsMonths: 24,
    },
    "POST /members": { email: account.email, role: "admin", displayName: "Neu" },
    "PATCH /members/{id}": { role: "admin", displayName: "Neu", notifyCancel: false },
    "PATCH /members/me": { pushToken: "phone", notifyNew: false, notifyReminders: false },
  };
}

/** One for each route that the server describes, on records that exist. */
export async function soundRequests(owner: SignedInClient): Promise<SoundRequest[]> {
  const date = realTomorrow();
  const { member } = await owner.hire("staff");
  const booked = await owner.book({ date, status: "arrived" });
  const workbook = await fetchExport(owner, `from=${date}&to=${date}&format=xlsx&language=de`);
  const row = `Datum;Uhrzeit;Name;Telefon;Personen\n${shiftDay(date, 1)};20:00;Can;0171 3920013;2`;
  const idOf: Record<string, string | null | undefined> = {
    members: member.id,
    reservations: booked.id,
    guests: booked.guestId,
    imports: (await sendFile(owner, row)).body.id,
    "walk-ins": (await owner.ask<{ id: string }>("POST /walk-ins", PARTY)).id,
    waiting: (await owner.ask<{ id: string }>("POST /waiting", PARTY)).id,
  };
  const bodies = bodiesFor(member.email, date);
  const query: Record<string, string> = { from: date, to: date, date, time: "20:00", months: "6" };

  const { paths } = await owner.ask<{ paths: Record<string, Record<string, Operation>> }>(
    "GET /openapi.json"
  );
  return Object.entries(paths).flatMap(([route, operations]) =>
    Object.entries(operations).map(([verb, { requestBody, security, parameters = [] }]) => {
      const method = verb.toUpperCase();
      const request = `${method} ${route}`;
      const file = request === "POST /imports" ? workbook : undefined;
      const id = idOf[route.split("/")[1] ?? ""] ?? "";
      assert(!requestBody || file || bodies[request], `The drill has no body for ${request}`);
      assert(id || !route.includes("{id}"), `The drill has no record for ${request}`);
      const names = parameters.filter((one) => one.in === "query").map(({ name }) => name);
      return {
        method,
        route,
        id,
        file,
        fields: bodies[request],
        query: Object.fromEntries(names.map((name) => [name, query[name]])),
        token: security.length > 0 ? owner.token : undefined,
      };
    })
  );
}
