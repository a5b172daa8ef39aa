import { expect, test } from "vitest";
import { SHADES } from "@/theme/tokens";

const TONES = ["accent", "good", "alert", "over"];
const GROUNDS = ["floor", "panel", "well"];

const PAIRS = [
  ...[...GROUNDS, "quiet-wash", "accent-wash"].flatMap((ground) => [
    ["ink", ground],
    ["quiet", ground],
  ]),
  ...TONES.flatMap((tone) => [...GROUNDS, `${tone}-wash`].map((ground) => [`${tone}-ink`, ground])),
  ["ink", "track"],
  ["on-fill", "accent"],
  ["on-fill", "alert"],
  ["on-over", "over"],
];

function luminanceOf(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), "hex")]
    .map((byte) => byte / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(["light", "dark"])("text reaches 4.5:1 on each of its grounds in %s", (scheme) => {
  const weak = PAIRS.filter((pair) => {
    const lights = pair.map((shade) => luminanceOf(SHADES[scheme][shade]) + 0.05);
    return Math.max(...lights) / Math.min(...lights) < 4.5;
  });
  expect(weak).toEqual([]);
});
