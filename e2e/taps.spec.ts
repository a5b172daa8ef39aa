import { FRIDAY, SATURDAY } from "@testing/fixtures";
import { button, field, pickStatus, shown, startReservation } from "@testing/screens";
import { expect, expectFigures, scrollListTo, test } from "./support/fixtures";

const WITH_CLOCK = { prepare: ({ clock }) => clock.install() };
const chosenDay = (page) => page.getByRole("button", { pressed: true });

async function spotOn(target, at = 0.5) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return [x + width * at, y + height / 2];
}

// It can pause only at a time still ahead, and a long leap would time the socket out.
async function pauseClock(page, leap = 100) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(now + leap).catch((failure) => {
    if (leap > 10_000) throw failure;
    return pauseClock(page, 2 * leap);
  });
}

/** The page's clock stands still, so the taps are 250 ms apart however slow the machine is. */
async function doubleTap(page, target, firstHasLanded, { at, second } = {}) {
  const spot = await spotOn(target, at);
  await pauseClock(page);
  await page.touchscreen.tap(...spot);
  await firstHasLanded();
  await page.clock.runFor(250);
  await page.touchscreen.tap(...(second ? await second() : spot));
  await page.clock.resume();
}

const bookEvening = async (owner, fields) => {
  for (let hour = 12; hour < 24; hour++)
    await owner.book({ time: `${hour}:30`, guestName: `Gast ${hour}`, ...fields });
};

test("a double tap acts once where something came or went, and twice on an arrow", async ({
  device,
  owner,
}) => {
  for (const time of ["20:00", "21:00", "22:00"]) await owner.book({ time });
  const page = await device({ ...WITH_CLOCK, viewport: { width: 375, height: 667 } });
  const sheet = page.getByRole("dialog");
  const statuses = async () => (await owner.list()).map(({ status }) => status);

  await doubleTap(page, page.getByTestId("reservation-status").nth(1), () => sheet.waitFor());
  await doubleTap(page, page.getByTestId("status-arrived"), () => expect(sheet).toBeHidden());
  await expect.poll(statuses).toEqual(["not_arrived", "arrived", "not_arrived"]);
  await expect(page).toHaveURL("/");
  await button(page, "Schließen").click();

  await doubleTap(page, page.getByTestId("table-free"), () =>
    expect(page.getByTestId("table-free")).toBeHidden()
  );
  await expect(page.getByTestId("toast")).toContainText("Ayşe Öz");
  await expect(page).toHaveURL("/");

  await startReservation(page, "Neu");
  const save = page.getByTestId("form-save");
  await doubleTap(page, save, () => expect(save).toBeHidden());
  await expectFigures(page, { tables: "4 / 14" });
  await expect(chosenDay(page)).toHaveAttribute("data-testid", `day-${FRIDAY}`);
  await expect(page).toHaveURL("/");

  await doubleTap(page, button(page, "Nächste Woche"), () =>
    page.getByTestId("day-2027-01-22").waitFor()
  );
  await expect(chosenDay(page)).toHaveAttribute("data-testid", "day-2027-01-29");
});

test("a double tap doesn't confirm a member's removal", async ({ device, owner }) => {
  await owner.hire("staff");
  const page = await device({ ...WITH_CLOCK, viewport: { width: 320, height: 760 } });
  const remove = button(page, "Aus dem Team entfernen");
  const confirm = button(page, "Entfernen");
  await page.goto("/team");
  await page.getByText("staff@example.com").click();
  await doubleTap(page, remove, () => confirm.waitFor(), { at: 0.8 });
  await button(page, "Abbrechen").click();
  await expect(remove).toBeVisible();
  expect(await owner.ask("GET /members")).toMatchObject([{}, { status: "active" }]);
});

test("a quick tap somewhere else counts", async ({ device, owner }) => {
  const page = await device(WITH_CLOCK);
  const size = page.getByTestId("walk-in-size-20");
  await doubleTap(page, page.getByTestId("free-normal"), () => size.waitFor(), {
    second: () => size.boundingBox().then(({ x, y }) => [x + 10, y + 10]),
  });
  await expect(page.getByTestId("walk-in-row")).toContainText("20");
  await expect.poll(() => owner.ask(`GET /walk-ins?from=${FRIDAY}&to=${FRIDAY}`)).toHaveLength(1);
});

test("a finger that scrolls from a button doesn't press it", async ({ device, owner }) => {
  await bookEvening(owner, { status: "arrived" });
  const page = await device();
  const [x, y] = await spotOn(page.getByTestId("table-free").nth(1));
  const finger = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    finger.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x, y });
  for (const by of [30, 90, 150, 90, 30, 0]) await touch("touchMove", { x, y: y - by });
  await touch("touchEnd");
  await pickStatus(page, "cancelled");
  await expect(page.getByTestId("toast")).toContainText("Storniert");
  expect((await owner.list()).filter(({ leftAt }) => leftAt)).toEqual([]);
});

test("Back closes a sheet and nothing else, on the first page and on later ones", async ({
  device,
  owner,
}) => {
  const { id } = await owner.book();
  const page = await device();
  const sheet = page.getByRole("dialog");
  async function goBackFromSheet(path) {
    await sheet.waitFor();
    await page.evaluate(() => {
      window.travels = 0;
      navigation.oncurrententrychange = () => window.travels++;
      history.back();
    });
    await expect(sheet).toBeHidden();
    await page.waitForFunction(() => window.travels >= 2);
    await expect(page).toHaveURL(path);
  }

  for (let round = 0; round < 2; round++) {
    await page.getByTestId("reservation-status").click();
    await goBackFromSheet("/");
  }
  await page.getByTestId("reservation-time").click();
  await page.getByRole("button", { name: /^Status/ }).click();
  await goBackFromSheet(`/booking/${id}`);
  await page.goBack();
  await expect(shown(page, "capacity-card")).toBeVisible();

  await startReservation(page);
  await page.evaluate(() => history.back());
  await sheet.waitFor();
  await expect(page).toHaveURL(/booking\/new/);
  await goBackFromSheet(/booking\/new/);
  await expect(field(page, "Name des Gastes")).toHaveValue("Ayşe Öz");
});

test("a hanging change spins in its row, and its failure lies above an open sheet", async ({
  device,
  owner,
}) => {
  await owner.book({ guestName: "Bora" });
  await owner.book({ time: "21:00" });
  const page = await device();
  const requests = [];
  await page.route("**/status", (route) => requests.push(route));
  await pickStatus(page, "arrived");
  await expect(page.getByTestId("reservation-row").first().getByTestId("spinner")).toBeVisible();
  await page.getByTestId("reservation-status").last().click();
  await requests[0].fulfill({ status: 403, json: { error: "forbidden", message: "No" } });
  const toast = page.getByTestId("toast");
  await expect(toast).toContainText("Bora");
  await button(toast, "Schließen").click();
  await expect(toast).toBeHidden();
  await expect(page.getByTestId("status-arrived")).toBeVisible();
  await expect(page.getByTestId("spinner")).toBeHidden();
});

test("rows stay under the finger when a colleague books, moves or deletes above them", async ({
  device,
  owner,
}) => {
  await bookEvening(owner);
  const page = await device();
  const list = shown(page, "day-list");
  const row = page.getByTestId("reservation-row").filter({ hasText: "Gast 20" });
  await row.waitFor();
  await scrollListTo(page, 750);
  await row.click({ trial: true });
  await expect(list).toHaveCSS("overflow-anchor", "none");
  const { y } = await row.boundingBox();
  async function expectSteady(tables) {
    await expectFigures(page, tables);
    await row.click({ trial: true });
    expect(Math.abs((await row.boundingBox()).y - y)).toBeLessThan(1.5);
  }

  const early = await owner.book({ time: "09:00", tableType: "game" });
  await expectSteady({ game: "1 / 2" });
  await owner.edit(early, { time: "23:45", tableType: "okey" });
  await expectSteady({ okey: "1 / 2" });
  await owner.remove((await owner.list())[0]);
  await expectSteady({ normal: "11 / 10" });
});

test("saving shows the saved day with its row in view", async ({ device, owner }) => {
  await bookEvening(owner, { date: SATURDAY });
  const page = await device();
  await startReservation(page, "Spät");
  await page.getByTestId(`form-day-${SATURDAY}`).click();
  await page.getByTestId("form-time-23:00").click();
  await page.getByTestId("form-save").click();
  await expect(chosenDay(page)).toHaveAttribute("data-testid", `day-${SATURDAY}`);
  await expect(page.getByTestId("reservation-row").filter({ hasText: "Spät" })).toBeInViewport({
    ratio: 1,
  });
});
