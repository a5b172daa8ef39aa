import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import {
  COLUMN_WIDTHS,
  CORNERS,
  METER_MOTION_MS,
  SHADES,
  TOUCH_SIZE,
  TYPE_SCALE,
  TYPEFACES,
  type Scheme,
} from "./theme/tokens";

function mapValues<From, To>(
  tokens: Record<string, From>,
  convert: (value: From, name: string) => To
): Record<string, To> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, convert(value, name)])
  );
}

const px = (size: number): string => `${size}px`;
const rem = (size: number): string => `${size / 16}rem`;

const variablesOf = (scheme: Scheme): Record<string, string> =>
  Object.fromEntries(Object.entries(SHADES[scheme]).map(([name, value]) => [`--${name}`, value]));

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 9];

// Used or not, these put fifty variables on every element of the web build.
const COSTLY_UTILITIES = `backdropFilter borderSpacing boxShadow contain filter fontVariantNumeric
  gradientColorStops ringWidth scrollSnapType touchAction transform`.split(/\s+/);

// Text is in rem and spacing in px, so that a browser's text size acts as a phone's does.
export default {
  content: {
    relative: true,
    files: ["./{components,navigation,screens}/**/*.tsx", "./theme/tones.ts"],
  },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  corePlugins: Object.fromEntries(COSTLY_UTILITIES.map((name) => [name, false])),
  theme: {
    colors: {
      ...mapValues(SHADES.light, (_, name) => `var(--${name})`),
      transparent: "transparent",
    },
    fontSize: mapValues(TYPE_SCALE, ([size, line]): [string, string] => [rem(size), rem(line)]),
    fontFamily: mapValues(TYPEFACES, (family) => [family, "system-ui", "sans-serif"]),
    spacing: {
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, px(step * 4)])),
      touch: px(TOUCH_SIZE),
    },
    extend: {
      borderRadius: mapValues(CORNERS, px),
      maxWidth: mapValues(COLUMN_WIDTHS, px),
      transitionDuration: { meter: `${METER_MOTION_MS}ms` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ":root": variablesOf("light"), ".dark:root": variablesOf("dark") })
    ),
  ],
} satisfies Config;
