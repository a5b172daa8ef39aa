import { createPushGateway } from "@/services/push/gateway";
import { centre, resetCentre } from "../support/notification-centre";

const launchGateway = () => createPushGateway(() => "Reservierungen");

beforeEach(resetCentre);

test("registering asks the user, and gives a token that lasts across launches", async () => {
  const token = await launchGateway().register();
  expect(token).toMatch(/^[\da-f-]{36}$/);
  expect(await launchGateway().register()).toBe(token);
  expect(centre.prompts).toBe(1);
});

test("a refusal gives no token, and the user is not asked twice in one launch", async () => {
  centre.userAllows = false;
  const gateway = launchGateway();
  expect([await gateway.register(), await gateway.register()]).toEqual([null, null]);
  expect(centre.prompts).toBe(1);
});
