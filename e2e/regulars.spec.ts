import { button, field, pickStatus, saveForm, shown, startReservation } from "@testing/screens";
import { expect, test } from "./support/fixtures";

test("a regular is booked in six taps, and a late answer replaces nothing", async ({
  device,
  owner,
  network,
}) => {
  const regular = {
    guestName: "Emre Yılmaz",
    phone: "+491713920013",
    tableType: "okey",
    partySize: 5,
  };
  const { guestId } = await owner.book({ ...regular, status: "arrived" });
  await owner.ask(`PATCH /guests/${guestId}`, { note: "Nussallergie" });
  const page = await device({ via: network });
  await page.getByTestId("add-reservation").tap();
  await page.getByTestId("form-name").tap();
  await page.keyboard.type("yil");
  await page.getByTestId("guest-suggestion").tap();
  await expect(page.getByTestId("guest-summary")).toContainText("Nussallergie");
  await page.getByTestId("form-day-2027-01-19").tap();
  await page.getByTestId("form-time-20:30").tap();
  await saveForm(page);
  expect(await owner.list("2027-01-19")).toMatchObject([{ ...regular, time: "20:30" }]);
  await expect(shown(page, "reservation-time")).toHaveText(["20:30"]);

  await page.getByTestId("add-reservation").tap();
  const answer = network.spoil(/^POST \/search/, "holdReply");
  await page.getByTestId("form-name").fill("emr");
  await answer.struck;
  await page.getByTestId("form-name").fill("Zeynep");
  answer.mend();
  await field(page, "Telefon").fill("0013");
  await expect(page.getByTestId("guest-suggestion")).toContainText("Emre Yılmaz");
  await expect(page.getByTestId("form-name")).toHaveValue("Zeynep");
});

test("a round crosses the spring clock change, less a closed date, and is edited, cancelled and extended", async ({
  device,
  owner,
}) => {
  await owner.ask("PATCH /venue", { closures: [{ from: "2027-04-16", to: "2027-04-16" }] });
  for (const phone of ["030 23125011", "030 23125012"])
    await owner.book({ date: "2027-04-02", tableType: "okey", phone, time: "22:00" });
  const round = async () =>
    (await owner.list("2027-03-19", "2027-05-31")).filter(({ seriesId }) => seriesId);
  const page = await device();
  const dateLine = (date) => page.getByTestId(`round-date-${date}`);
  await startReservation(page);
  await page.getByRole("radio", { name: "OKEY" }).click();
  await field(page, "Datum").fill("2027-03-19");
  await page.getByRole("switch", { name: "Wöchentlich wiederholen" }).click();
  await field(page, "Wochen").fill("6");
  await page.getByTestId("form-save").click();
  await expect(dateLine("2027-04-02")).toContainText("voll");
  await expect(dateLine("2027-04-16")).toContainText("geschlossen");
  await dateLine("2027-04-16").click();
  await button(page, "5 Termine buchen").click();
  await expect(page.getByTestId("form-save")).toBeHidden();
  const booked = await round();
  expect(booked.map(({ startsAt }) => startsAt.slice(5, 16))).toEqual([
    "03-19T19:00",
    "03-26T19:00",
    "04-02T18:00",
    "04-09T18:00",
    "04-23T18:00",
  ]);

  await button(page, "Nächste Woche").click();
  await pickStatus(page, "cancelled");
  await page.getByTestId("round-one").click();
  await expect
    .poll(async () => (await round()).map(({ status }) => status === "cancelled"))
    .toEqual([false, true, false, false, false]);

  await page.goto(`/booking/${booked[3].id}/edit`);
  await page.getByTestId("form-time-20:30").click();
  await page.getByTestId("form-save").click();
  await page.getByTestId("round-later").click();
  await expect(page.getByTestId("form-save")).toBeHidden();

  await page.goto(`/booking/${booked[4].id}`);
  await button(page, "Runde verlängern").click();
  await field(page, "Wochen").fill("2");
  await button(page, "2 Termine buchen").click();
  await expect(page.getByText("Danach kommen noch 2 Termine.")).toBeVisible();
  expect((await round()).slice(2).map(({ date, time }) => `${date} ${time}`)).toEqual([
    "2027-04-02 20:00",
    "2027-04-09 20:30",
    "2027-04-23 20:30",
    "2027-04-30 20:30",
    "2027-05-07 20:30",
  ]);
});

test("the status sheet cancels a round from one date on, and Undo restores just those", async ({
  device,
  owner,
}) => {
  const statuses = async () =>
    (await owner.list("2027-01-15", "2027-02-12")).map(({ status }) => status.slice(0, 3)).join();
  const page = await device();
  await startReservation(page);
  await page.getByRole("switch", { name: "Wöchentlich wiederholen" }).click();
  await field(page, "Wochen").fill("5");
  await page.getByTestId("form-save").click();
  await button(page, "5 Termine buchen").click();
  await expect(page.getByTestId("form-save")).toBeHidden();
  const [calledOff] = await owner.list("2027-02-05");
  await owner.setStatus(calledOff, "cancelled");
  await button(page, "Nächste Woche").click();

  await pickStatus(page, "cancelled");
  await page.getByTestId("round-later").waitFor();
  await button(page.getByRole("dialog"), "Schließen").click();
  expect(await statuses()).toBe("not,not,not,can,not");

  await pickStatus(page, "cancelled");
  await page.getByTestId("round-later").dblclick();
  await expect.poll(statuses).toBe("not,can,can,can,can");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await button(page, "Rückgängig").click();
  await expect.poll(statuses).toBe("not,not,not,can,not");
  await button(page, "Nächste Woche").click();
  await expect(shown(page, "reservation-status")).toContainText("Noch nicht da");
});
