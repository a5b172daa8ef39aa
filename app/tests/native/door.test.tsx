import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { clockAt, useClock } from "@/stores/clock";
import { useConnection } from "@/stores/connection";
import { SHADES } from "@/theme/tokens";
import { FRIDAY, fridayAt, SATURDAY } from "@testing/fixtures";
import { DRAWN, expectTexts, hearOf, launchAs, openVenue, tap, type } from "../support/phone";

const walkInsOf = (owner) => owner.ask(`GET /walk-ins?from=${FRIDAY}&to=${FRIDAY}`);
const expectFree = (name) => screen.findByRole("button", { name });
const hostsIn = ({ children }) =>
  children.flatMap((child) => (typeof child.type === "string" ? [child] : hostsIn(child)));

test("the meters show the arrived, the expected and the overflow to scale", async () => {
  const owner = await openVenue();
  await owner.book({ tableType: "okey", status: "arrived" });
  await launchAs(owner);
  const expectSpans = (...percents) =>
    waitFor(() => {
      const spans = hostsIn(screen.getAllByTestId("meter-type", DRAWN)[1]);
      const widths = spans.map((span) => Math.round(parseFloat(getAnimatedStyle(span).width)));
      expect(widths).toEqual(percents);
      return spans;
    });
  await expectSpans(50, 0, 0);
  for (let count = 0; count < 3; count++) hearOf(await owner.book({ tableType: "okey" }));
  const spans = await expectSpans(25, 25, 50);
  const { good, accent, over } = SHADES.light;
  [good, accent, over].forEach((backgroundColor, index) =>
    expect(hostsIn(spans[index])[0]).toHaveStyle({ backgroundColor })
  );
});

test("the list shows the venue's time, and moves on by itself when the minute turns", async () => {
  const owner = await openVenue();
  await owner.book({ time: "19:00", guestName: "Bora" });
  await owner.book({ time: "19:30", guestName: "Anna" });
  await owner.book({ date: SATURDAY, time: "00:30" });
  await launchAs(owner);
  await waitFor(() => expect(screen.getByTestId("now-line")).toHaveTextContent(/^Jetzt19:2\d$/));
  await expectTexts("reservation-time", "19:00", "19:30", "00:30");
  expect(screen.getByTestId("after-midnight")).toHaveTextContent(/Samstag/);

  // Only the device's estimate of the time moves. The app's own ticking has to notice.
  const { skewMs, steadySkewMs } = clockAt(fridayAt("20:45"), []);
  act(() => useClock.setState({ skewMs, steadySkewMs }));
  await waitFor(() => expect(screen.getByTestId("now-line")).toHaveTextContent("Jetzt20:45"));
  expect(screen.getByText("2 Std. zu spät")).toBeOnTheScreen();
  expect(screen.getByText("75 Min. zu spät")).toBeOnTheScreen();
  const [late, , notDue] = screen.getAllByText("Noch nicht da");
  expect(late).toHaveStyle({ backgroundColor: SHADES.light.alert });
  expect(notDue).toHaveStyle({ backgroundColor: SHADES.light["alert-wash"] });

  act(() => useConnection.setState({ offline: true }));
  for (const control of screen.getAllByTestId(/^(reservation-status|table-free)$/)) {
    expect(control).toBeDisabled();
    expect(StyleSheet.flatten(control.props.style).opacity).toBeLessThan(0.6);
  }
});

test("a walk-in takes two taps, gets its name later, and gives its table back in one", async () => {
  const owner = await openVenue();
  await owner.ask("PATCH /venue", { stayOkey: 120 });
  await owner.book({ tableType: "okey", tableNumbers: [2] });
  await launchAs(owner);
  await expectTexts("row-table", "Tisch 2");
  expect(screen.getByTestId("stay-end", DRAWN)).toHaveTextContent("–22:00");

  fireEvent.press(await expectFree("OKEY: 1 frei"));
  expect(screen.queryByTestId("offer-waitlist")).toBeNull();
  fireEvent.press(screen.getByTestId("walk-in-size-5"));
  fireEvent.press(await expectFree("OKEY: ab 21:30"));
  expect(screen.getByTestId("offer-waitlist")).toBeOnTheScreen();
  await tap("Schließen");

  fireEvent.press(screen.getByTestId("walk-in-row"));
  await type("Name (optional)", "Can");
  await tap("Fertig");
  await waitFor(async () =>
    expect(await walkInsOf(owner)).toMatchObject([{ guestName: "Can", partySize: 5 }])
  );
  await tap("Tisch frei: Can");
  await expectFree("OKEY: 1 frei");
  expect(within(screen.getByTestId("walk-in-row")).getByText(/^gegangen 19:2\d/)).toBeOnTheScreen();
});
