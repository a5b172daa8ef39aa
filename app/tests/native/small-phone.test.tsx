import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { FRIDAY } from "@testing/fixtures";
import { DRAWN, expectTexts, launchAs, openVenue, tap } from "../support/phone";

test("a small phone has the brief card, whose tile seats a walk-in", async () => {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
  const owner = await openVenue();
  await owner.book({ tableType: "okey", status: "arrived" });
  await launchAs(owner);
  await expectTexts("occupancy-percent", "7 %");
  await expectTexts("occupancy-okey", "1 / 2");
  expect(screen.getByTestId("meter-brief", DRAWN)).toBeOnTheScreen();
  expect(screen.queryByTestId("meter-type", DRAWN)).toBeNull();

  await tap("OKEY: 1 frei");
  await tap("3 Personen");
  await screen.findByText("Rückgängig");
  expect(await owner.ask(`GET /walk-ins?from=${FRIDAY}&to=${FRIDAY}`)).toMatchObject([
    { tableType: "okey", partySize: 3 },
  ]);
});
