import fc from "fast-check";
import { expect, test } from "vitest";
import { readJoinLink, writeJoinLink } from "../join-link";

const MIA = {
  address: "https://lounge.example.com:8443",
  email: "mia+bar@müller.de",
  code: "AB23",
};

test("any venue's name comes back from its link, also from inside a message", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", minLength: 1 }), (venue) => {
      const link = writeJoinLink({ ...MIA, venue });
      expect(new URL(link)).toMatchObject({ pathname: "/join", search: "" });
      expect(new URLSearchParams(new URL(link).hash.slice(1)).get("venue")).toBe(venue);
      expect(link).not.toMatch(/[.!)']$/);
      expect(readJoinLink(`Willkommen! ${link}\nBis Freitag`)).toEqual({ ...MIA, venue });
    }),
    { seed: 1 }
  );
});

test.each([
  ["https://a.example/join#code=AB23&email=a%2Bb%40c.de&venue=Lale+Lounge", "Lale Lounge"],
  ["https://a.example/join?fbclid=1#email=a+b@c.de&code=AB23", undefined],
  ["lounge://open/https://a.example/join#email=a%2Bb%40c.de&code=AB23&venue=%C3", undefined],
])("%s is read", (text, venue) => {
  const link = { address: "https://a.example", email: "a+b@c.de", code: "AB23", venue };
  expect(readJoinLink(text)).toEqual(link);
});

test.each([
  "https://a.example/join#email=a%40c.de",
  "https://a.example/join?email=a%40c.de&code=AB23",
  "https://a.example@other.example/join#email=a%40c.de&code=AB23",
  "AB23",
])("%s is no link", (text) => {
  expect(readJoinLink(text)).toBeNull();
});
