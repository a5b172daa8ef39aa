import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { expectTexts, launchAs, openVenue } from "../support/phone";

/** The border styles of an element, or of the nearest one around it that has any. */
function borderAround(element) {
  const style = typeof element.type === "string" ? StyleSheet.flatten(element.props.style) : {};
  const border = Object.entries(style ?? {}).filter(([name]) =>
    /^border.*(Width|Color)$/.test(name)
  );
  return border.length > 0 ? Object.fromEntries(border) : borderAround(element.parent);
}

// NativeWind has a width named "hairline". A colour of that name put a border on every side.
test("on a phone a row has a divider below it, and a card a border all round", async () => {
  const owner = await openVenue();
  for (const time of ["20:00", "21:00", "22:00"]) await owner.book({ time });
  await launchAs(owner);
  await expectTexts("reservation-time", "20:00", "21:00", "22:00");
  const borderColor = expect.stringMatching(/^rgba\(0, 0, 0, 0\.1\d*\)$|^#0000001f$/);
  expect(borderAround(screen.getAllByTestId("reservation-row")[1])).toEqual({
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor,
  });
  expect(borderAround(screen.getByTestId("capacity-card"))).toEqual({
    borderWidth: 1,
    borderColor,
  });
});
