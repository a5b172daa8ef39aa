import fc, { type Arbitrary } from "fast-check";

/** A request that the server would take. */
export interface SoundRequest {
  method: string;
  /** With `{id}` where the record's id goes. */
  route: string;
  id: string;
  token?: string;
  fields?: object;
  /** A workbook, for the route that takes a file. */
  file?: Uint8Array;
  /** Every parameter that the route knows. Those without a value are left out. */
  query: Record<string, string | undefined>;
}

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
}

const anyText = fc.string({ unit: "binary", minLength: 1 });

/** Values that no field takes. */
const wrongValue = fc.oneof(
  fc.array(fc.jsonValue({ maxDepth: 2 })).map((items) => [...items, [[]]]),
  fc.dictionary(fc.constantFrom("$ne", "toString", "length", "valueOf"), fc.jsonValue(), {
    minKeys: 1,
  }),
  fc.constantFrom(-1, 0.5, 1000, 1e308, -1e-308, 2 ** 53),
  fc.constantFrom("x".repeat(501), "🎲".repeat(501), "\ud800", "a\u001b[2Jb"),
  fc.constantFrom("'; drop table venues; --", "2027-02-30", "+49").map((text) => `${text}\0`),
  anyText.map((text) => `a\0${text}`)
);

const unreadableBody = fc.oneof(
  fc.uint8Array({ minLength: 3 }),
  fc.constantFrom("null", "[]", "7", '"text"', "{", '{"a":1,}', "\ufeff\ufeff", "a=1&b=2"),
  fc.constantFrom('{"__proto__":{"role":"admin"}}', '{"constructor":{"prototype":{}}}'),
  fc.integer({ min: 1, max: 30_000 }).map((depth) => "[".repeat(depth) + "]".repeat(depth)),
  fc.nat(10_000).map((depth) => `{"note":${'{"a":'.repeat(depth)}[]${"}".repeat(depth + 1)}`),
  fc.constant(JSON.stringify({ note: "x".repeat(64 * 1024) }))
);

const addressPart = fc.oneof(
  anyText.map((text) => `x${encodeURIComponent(text)}`),
  fc.constantFrom("%", "%00", "%ff", "..%2f..%2flounge.db", "x".repeat(3000), "0000-00-00"),
  fc.constantFrom("2027-02-30", "9999-12-31", "0000-01-01", "2027-01-15&from=2027-01-16")
);

/** The value with itself, or one of its parts at any depth, made wrong. */
function wrongSomewhere(value: unknown): Arbitrary<unknown> {
  if (typeof value !== "object" || value === null) return wrongValue;
  return fc.oneof(wrongValue, wrongWithin(value));
}

function wrongWithin(whole: object): Arbitrary<object> {
  const parts = Object.entries(whole).map(([key, part]) =>
    wrongSomewhere(part).map((wrong) => Object.assign(structuredClone(whole), { [key]: wrong }))
  );
  return fc.oneof(...parts);
}

function unreadableFile(workbook: Uint8Array): Arbitrary<string | Uint8Array> {
  return fc.oneof(
    fc.uint8Array(),
    fc.nat(workbook.length - 100).map((end) => workbook.subarray(0, end)),
    fc
      .nat((workbook.length / 4) | 0)
      .map((start) => Uint8Array.from(workbook).fill(7, start + 4, -200)),
    fc.constantFrom("%PDF-1.7\n", 'Datum;Name\n"open', "\0".repeat(5000), ";".repeat(100_000))
  );
}

function queryText(query: SoundRequest["query"]): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return given.length > 0 ? `?${given.map((pair) => pair.join("=")).join("&")}` : "";
}

/** Each spoils the request in one way, so that the server must not act on it. */
export function spoiled(sound: SoundRequest): Arbitrary<RawRequest> {
  const { method, route, id, token, fields, file, query } = sound;
  const address = route.replace("{id}", id);
  const path = address + queryText(query);
  const json = JSON.stringify(fields ?? { unasked: true });
  const headers = { "content-type": "application/json", authorization: `Bearer ${token}` };
  const asBody = (value: object): Partial<RawRequest> => ({ body: JSON.stringify(value) });
  const parameters = Object.keys(query);

  const wrongBody = fc.oneof(
    fc.tuple(anyText, wrongValue).map(([key, value]) => asBody({ ...fields, [key]: value })),
    // Seating needs no body, and takes null as none.
    unreadableBody
      .filter((body) => body !== "null" || !route.endsWith("/seat"))
      .map((body) => ({ body })),
    fc.integer({ min: 1, max: json.length - 1 }).map((end) => ({ body: json.slice(0, end) })),
    fc
      .oneof(fc.string(), fc.constantFrom("text/plain", "multipart/form-data", "application/xml"))
      .map((type) => ({ headers: { ...headers, "content-type": type } }))
  );
  const faults: (Arbitrary<Partial<RawRequest>> | false | undefined)[] = [
    wrongBody,
    fields && wrongWithin(fields).map(asBody),
    file &&
      unreadableFile(file).map((body) => ({
        body,
        headers: { ...headers, "content-type": "application/octet-stream" },
      })),
    token !== undefined &&
      fc.string().map((text) => ({ headers: { ...headers, authorization: `Bearer ${text}` } })),
    route !== address && addressPart.map((part) => ({ path: route.replace("{id}", () => part) })),
    parameters.length > 0 &&
      fc
        .tuple(fc.constantFrom(...parameters), addressPart)
        .map(([name, part]) => ({ path: address + queryText({ ...query, [name]: part }) })),
  ];
  return fc
    .oneof(...faults.filter((fault) => !!fault))
    .map((fault) => ({ method, path, headers, body: json, ...fault }));
}

/** What goes into an Engine.IO message, where a Socket.IO packet belongs. */
export const strayPacket: Arbitrary<string | Uint8Array> = fc.oneof(
  anyText,
  fc.uint8Array(),
  fc.constantFrom("2[]", "2{}", '0/other,{"token":1}', '599999-["a"]', "x".repeat(20_000)),
  fc.tuple(fc.nat(9), fc.option(fc.nat(), { nil: "" }), fc.json()).map((parts) => parts.join("")),
  fc.jsonValue().map((token) => `0${JSON.stringify({ token })}`),
  fc
    .tuple(
      fc.constantFrom(
        "error",
        "disconnect",
        "join",
        "notification",
        "reservation:changed",
        "__proto__"
      ),
      fc.jsonValue()
    )
    .map((event) => `2${JSON.stringify(event)}`)
);
