import { expect, onTestFinished, test } from "vitest";
import { fridayAt } from "@testing/fixtures";
import { until } from "@testing/processes";
import { FaultyProxy } from "@testing/proxy";
import { openLounge } from "@testing/vitest/lounge";
import { caughtUp, launchedDevice, signedInDevice, storedText } from "../support/headless-device";

const SUMMER = "2027-07-02";

const expectGone = (device, pattern) => expect.poll(() => storedText(device)).not.toMatch(pattern);

function keepEditOf(device, { id, guestName, phone }) {
  const base = { guestName, phone };
  const draft = { ...base, id, isEdit: true, base, note: "Torte" };
  return device.keepDraft({ name: "EditReservation", params: { id } }, draft);
}

test.each([
  ["deleted", { date: SUMMER }, (admin, booking) => admin.remove(booking)],
  ["erased", { time: "19:00" }, (admin, { guestId }) => admin.ask(`DELETE /guests/${guestId}`)],
])(
  "a half-made edit goes once its guest is %s, also while the app is closed",
  async (_, when, end) => {
    const { admin } = await openLounge({ now: fridayAt("20:30") });
    const bookings = [];
    for (const [index, guestName] of ["Ada", "Berk", "Cem"].entries())
      bookings.push(await admin.book({ ...when, guestName, phone: `0171 392001${index}` }));
    const device = await signedInDevice(admin);
    for (const booking of bookings) await keepEditOf(device, booking);

    await end(admin, bookings[0]);
    await expectGone(device, /"Ada"|3920010/);
    const disk = device.kill();
    await end(admin, bookings[1]);
    const back = await launchedDevice(disk);
    await expectGone(back, /"Berk"|3920011/);
    expect(await back.storedDrafts()).toMatchObject([{ draft: { guestName: "Cem" } }]);
  }
);

test("an erased guest leaves a day that another tab has stored", async () => {
  const { admin } = await openLounge();
  const { guestId } = await admin.book({ date: SUMMER });
  const staying = await signedInDevice(admin);
  const closing = await launchedDevice(staying.stored);
  await caughtUp(closing);
  await closing.currentSession().days.read({ from: SUMMER, to: SUMMER });
  await until(() => storedText(staying).includes("Ayşe"));
  closing.kill();
  await admin.ask(`DELETE /guests/${guestId}`);
  await expectGone(staying, /Ayşe/);
});

test("an erased guest's note goes while a read of notes hangs, and that read doesn't bring it back", async () => {
  const { admin } = await openLounge();
  const proxy = await FaultyProxy.before(admin.url);
  onTestFinished(() => proxy.close());
  const { guestId } = await admin.book();
  const other = await admin.book({ guestName: "Berk", phone: "0171 3920013" });
  await admin.ask(`PATCH /guests/${guestId}`, { note: "Nussallergie" });
  const device = await signedInDevice(admin, { via: proxy });
  await until(() => storedText(device).includes("Nussallergie"));

  const hanging = proxy.spoil(/guest-marks/, "holdReply");
  await admin.ask(`PATCH /guests/${other.guestId}`, { note: "Fenster" });
  await hanging.struck;
  const next = proxy.spoil(/guest-marks/, "holdRequest");
  await admin.ask(`DELETE /guests/${guestId}`);
  await until(() => !storedText(device).includes("Ayşe"));
  await device.currentSession().account.refreshVenue();
  expect(storedText(device)).not.toContain("Nussallergie");
  hanging.mend();
  await next.struck;
  expect(storedText(device)).not.toContain("Nussallergie");
});
