import { screen, waitFor, within } from "@testing-library/react-native";
import { hearOf, launchAs, openVenue, tap } from "../support/phone";

const dottedDays = () =>
  screen
    .getAllByTestId(/^calendar-\d/)
    .filter((day) => within(day).queryByTestId("calendar-dot"))
    .map(({ props }) => props.testID.slice(-5));

test("the calendar dots booked days, live, and lists the chosen one", async () => {
  const owner = await openVenue();
  const third = await owner.book({ date: "2027-02-03" });
  await owner.book({ date: "2027-02-17", guestName: "Lena Vogt" });
  await launchAs(owner);
  await tap("Kalender", /tab|button/);
  await tap("Nächster Monat");
  await waitFor(() => expect(dottedDays()).toEqual(["02-03", "02-17"]));
  await tap(/17\. Februar/);
  expect(await screen.findByRole("button", { name: /^20:00, Lena Vogt/ })).toBeVisible();
  hearOf(await owner.setStatus(third, "cancelled"));
  expect(dottedDays()).toEqual(["02-17"]);
});
