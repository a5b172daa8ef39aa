import { expect, test } from "vitest";
import { ChangeOrder } from "@server/infrastructure/realtime/change-order";
import { fc } from "@testing/vitest/records";

const step = fc.oneof(fc.constantFrom("commit", "commit", "lose", "check"), fc.nat(5));

test("however changes are lost or overtaken, a device ends up to date and never goes back", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: "max" }), async (steps) => {
      let [counter, known, drops] = [7, 7, 0];
      const underWay = [];
      const devices = {
        areConnected: () => true,
        tell: ({ number }) => expect(number).toBe(++known),
        drop: () => ([known, drops] = [counter, drops + 1]),
      };
      const order = new ChangeOrder(devices, async () => new Map([["v", counter]]));
      await order.follow("v");
      for (const next of steps) {
        if (next === "check") await order.check();
        else if (next === "lose") counter++;
        else if (next === "commit") underWay.push({ venueId: "v", number: ++counter });
        else underWay.splice(next % underWay.length, 1).forEach((change) => order.accept(change));
      }
      underWay.reverse().forEach((change) => order.accept(change));
      await order.check();
      await order.check();
      expect(known).toBe(counter);
      if (!steps.includes("lose") && !steps.includes("check")) expect(drops).toBe(0);
    })
  );
});
