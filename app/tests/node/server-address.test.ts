import { expect, test } from "vitest";
import { readServerAddress } from "@/services/server-address";

test.each([
  ["lounge.example.com", "https://lounge.example.com"],
  [" \u200bHTTPS://Lounge.Example.com:8443/calendar?x ", "https://lounge.example.com:8443"],
  ["[fd00::1]:3000/", "https://[fd00::1]:3000"],
])("%j means %s", (typed, address) => {
  expect(readServerAddress(typed)).toEqual({ address });
});

test.each([
  ["", "required"],
  ["ftp://lounge.example.com", "invalid"],
  ["https://lounge.example.com@other.example", "invalid"],
  ["http://192.0.2.1:3000", "needs_https"],
])("%j is refused as %s by a build with no plain-HTTP default", (typed, problem) => {
  expect(readServerAddress(typed).problem).toBe(problem);
});
