import type { ReactNode } from "react";
import { View } from "react-native";
import { encode } from "uqr";

const WIDEST = 264;
const QUIET_ZONE = 4;

/** The start and the length of each run of dark modules. */
function runsOf(row: boolean[]): [number, number][] {
  const marks = row.map(Number).join("");
  return Array.from(marks.matchAll(/1+/g), (run) => [run.index, run[0].length]);
}

/** Black on white in both themes, and in whole pixels, because scanners need both. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { data, size } = encode(text, { border: QUIET_ZONE, boostEcc: true });
  const unit = Math.floor(WIDEST / size);
  return (
    <View
      testID="qr-code"
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-field"
      style={{ width: size * unit, height: size * unit, backgroundColor: "white" }}
    >
      {data.flatMap((row, y) =>
        runsOf(row).map(([x, length]) => (
          <View
            key={`${x} ${y}`}
            style={{
              position: "absolute",
              left: x * unit,
              top: y * unit,
              width: length * unit,
              height: unit,
              backgroundColor: "black",
            }}
          />
        ))
      )}
    </View>
  );
}
