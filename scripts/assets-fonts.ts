import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);
const subsetFont: (
  font: Buffer,
  text: string,
  options: object
) => Promise<Buffer> = require("subset-font");

const IONICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const INTER_WEIGHTS = ["400Regular", "600SemiBold", "800ExtraBold"];

const ICONS = `add alert-circle apps-outline arrow-down arrow-forward arrow-undo-outline arrow-up
  bar-chart-outline cafe-outline calendar-outline call checkmark checkmark-circle chevron-back
  chevron-down chevron-forward chevron-up close cloud-offline-outline cloud-upload-outline
  copy-outline create-outline document-text-outline download-outline ellipse-outline exit-outline
  filter-outline game-controller-outline globe-outline grid-outline help-circle-outline
  hourglass-outline information-circle-outline key-outline link-outline list-outline
  location-outline lock-closed-outline log-out-outline moon-outline notifications-off-outline
  notifications-outline open-outline people-outline person-add-outline person-outline
  person-remove-outline phone-portrait-outline print-outline remove repeat search server-outline
  settings-outline share-outline shield-checkmark-outline speedometer-outline star sunny-outline
  swap-horizontal time-outline trash-outline walk-outline warning`.split(/\s+/);

const span = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// Browsers draw every other character, and so a name in any script, with the system's font.
const GERMAN_AND_TURKISH = `${span(0x20, 0x7e)}${span(0xa0, 0xff)}ĞğİıŞşẞ–—‘’‚“”„…€`;

async function writeSubset(source: string, name: string, text: string): Promise<void> {
  const options = { targetFormat: "woff2", keepFeatures: ["kern", "tnum"], noHinting: true };
  const subset = await subsetFont(readFileSync(require.resolve(source)), text, options);
  writeFileSync(`app/assets/fonts/${name}.woff2`, subset);
}

export async function subsetWebFonts(): Promise<void> {
  for (const weight of INTER_WEIGHTS) {
    const name = `Inter_${weight}`;
    await writeSubset(`@expo-google-fonts/inter/${weight}/${name}.ttf`, name, GERMAN_AND_TURKISH);
  }
  const codePoints: Record<string, number> = require(`${IONICONS}/glyphmaps/Ionicons.json`);
  const icons = Object.fromEntries(ICONS.map((name) => [name, Number(codePoints[name])]));
  await writeSubset(
    `${IONICONS}/Fonts/Ionicons.ttf`,
    "Ionicons",
    String.fromCodePoint(...Object.values(icons))
  );
  writeFileSync("app/assets/icons.json", `${JSON.stringify(icons, null, 2)}\n`);
}
