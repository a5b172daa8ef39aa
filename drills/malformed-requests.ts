import fc, { type Arbitrary } from "fast-check";

/** A request that the server would take. */
export interface SoundRequest {
  method: string;
  /** With `{id}` where the record's id goes. */
  route: string;
  id: string;
  token?: string;
  fields?: object;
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
  fc.array(fc.jsonValue({ maxDepth: 2 })),
  fc.dictionary(fc.constantFrom("$ne", "toString", "length", "valueOf"), fc.jsonValue()),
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

/** Each spoils the request in one way, so that the server must not act on it. */
export function spoiled({ method, route, id, token, fields }: SoundRequest): Arbitrary<RawRequest> {
  const path = route.replace("{id}", id);
  const json = JSON.stringify(fields ?? { unasked: true });
  const headers = { "content-type": "application/json", authorization: `Bearer ${token}` };
  const withField = (name: Arbitrary<string>): Arbitrary<Partial<RawRequest>> =>
    fc
      .tuple(name, wrongValue)
      .map(([key, value]) => ({ body: JSON.stringify({ ...fields, [key]: value }) }));

  const wrongBody = fc.oneof(
    withField(anyText),
    unreadableBody.map((body) => ({ body })),
    fc.integer({ min: 1, max: json.length - 1 }).map((end) => ({ body: json.slice(0, end) })),
    fc
      .oneof(fc.string(), fc.constantFrom("text/plain", "multipart/form-data", "application/xml"))
      .map((type) => ({ headers: { ...headers, "content-type": type } }))
  );
  const faults: (Arbitrary<Partial<RawRequest>> | false | undefined)[] = [
    wrongBody,
    fields && withField(fc.constantFrom(...Object.keys(fields))),
    token !== undefined &&
      fc.string().map((text) => ({ headers: { ...headers, authorization: `Bearer ${text}` } })),
    route !== path && addressPart.map((part) => ({ path: route.replace("{id}", () => part) })),
    method === "GET" &&
      fc
        .tuple(addressPart, addressPart)
        .map(([from, to]) => ({ path: `${path}?from=${from}&to=${to}` })),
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
