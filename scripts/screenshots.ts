import { resolve } from "node:path";
import type { BrowserContextOptions } from "@playwright/test";
import { startDemo } from "@server/demo";
import { readSettings } from "@server/settings";
import { fridayAt } from "@testing/fixtures";
import { PHONE, signInAs } from "@testing/screens";
import { launchChromium } from "./chromium";

const SHARP: BrowserContextOptions = { deviceScaleFactor: 2 };
const TABLET: BrowserContextOptions = { viewport: { width: 1024, height: 768 } };

const PICTURES: Record<string, BrowserContextOptions & { opens?: string }> = {
  "dashboard-light": SHARP,
  "dashboard-dark": { ...SHARP, colorScheme: "dark", locale: "tr-TR", opens: "open-floor" },
  floor: { ...TABLET, opens: "open-floor" },
  timeline: { ...TABLET, opens: "open-timeline" },
};

const demo = await startDemo({
  settings: readSettings({ PORT: "0" }),
  clock: { now: () => fridayAt("20:22") },
  webRoot: resolve("dist/web"),
  quiet: true,
});
const [admin] = demo.accounts;
const browser = await launchChromium();

for (const [name, { opens, ...device }] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ ...PHONE, ...device, serviceWorkers: "block" });
  await page.goto(demo.url);
  await signInAs(page, admin?.email, admin?.password);
  await page.getByTestId("meter-day").nth(6).waitFor();
  if (opens) await page.getByTestId(opens).click();
  // The other views' code follows a second after the Dashboard.
  await page.waitForTimeout(3000);
  await page.screenshot({ path: `docs/images/${name}.png`, animations: "disabled" });
}

await browser.close();
await demo.close();
