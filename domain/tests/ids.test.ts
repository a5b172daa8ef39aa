import { expect, test } from "vitest";
import { fc } from "@testing/vitest/records";
import { timeOrdered } from "../ids";
import { idField } from "../schemas/fields";

test("a later id sorts after an earlier one, and the API takes both", () => {
  const instant = fc.integer({ min: 0, max: Date.parse("2100-01-01") });
  fc.assert(
    fc.property(fc.uuid({ version: 4 }), fc.uuid({ version: 4 }), instant, (a, b, now) => {
      const ids = [timeOrdered(a, now), timeOrdered(b, now + 1)];
      expect(ids.map((id) => idField.parse(id)).sort()).toEqual(ids);
      expect(ids[0].slice(15)).toBe(a.slice(15));
    })
  );
});
