import { resolve } from "node:path";
import { startDemo } from "@server/demo";
import { readSettings } from "@server/settings";
import { PHONE, signInAs } from "@testing/screens";
import { launchChromium } from "./chromium";

const PICTURES = [
  { colorScheme: "light", locale: "de-DE" },
  { colorScheme: "dark", locale: "tr-TR" },
] as const;

const fridayEvening = Date.parse("2027-01-15T18:12+01:00");
const demo = await startDemo({
  settings: readSettings({ PORT: "0" }),
  clock: { now: () => fridayEvening },
  webRoot: resolve("dist/web"),
  quiet: true,
});
const [admin] = demo.accounts;
const browser = await launchChromium();

for (const picture of PICTURES) {
  const page = await browser.newPage({ ...PHONE, ...picture, deviceScaleFactor: 2 });
  await page.goto(demo.url);
  await signInAs(page, admin?.email, admin?.password);
  await page.getByTestId("meter-day").nth(6).waitFor();
  await page.screenshot({
    path: `docs/images/dashboard-${picture.colorScheme}.png`,
    animations: "disabled",
  });
}

await browser.close();
await demo.close();
