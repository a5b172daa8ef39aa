import { openTab } from "@testing/screens";
import { expect, test } from "./support/fixtures";

/** Headless Chromium has no screen to keep on, so this counts the locks that the page holds. */
function countWakeLocks() {
  window.locksHeld = 0;
  navigator.wakeLock.request = async () => {
    window.locksHeld += 1;
    return { release: () => (window.locksHeld -= 1) };
  };
}

test("the screen is kept on while its switch is on, also after a reload", async ({
  device,
  owner,
}) => {
  const page = await device({
    as: owner.member.email,
    prepare: (blank) => blank.addInitScript(countWakeLocks),
  });
  const expectLocks = (count) =>
    expect.poll(() => page.evaluate(() => window.locksHeld)).toBe(count);
  const keepOn = page.getByRole("switch", { name: "Bildschirm anlassen" });
  await openTab(page, "Einstellungen");
  await expectLocks(0);
  await keepOn.click();
  await expectLocks(1);
  await page.reload();
  await expectLocks(1);
  await keepOn.click();
  await expectLocks(0);
});
