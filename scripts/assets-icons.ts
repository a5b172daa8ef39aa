import manifest from "../app/public/manifest.json";
import { launchChromium } from "./chromium";

// A round table from above, with four chairs and the hands of a clock.
const MARK = `
  <mask id="hands">
    <circle r="15" fill="white" />
    <path d="M0 -9V0L-6.5 4" fill="none" stroke="black" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round" />
  </mask>
  <circle r="15" fill="white" mask="url(#hands)" />
  <circle r="23.5" fill="none" stroke="white" stroke-width="6" stroke-linecap="round"
    pathLength="360" stroke-dasharray="42 48" stroke-dashoffset="-24" />`;

const ICONS = [
  { path: "app/assets/images/icon.png", pixels: 1024, reach: 38, ground: manifest.theme_color },
  { path: "app/assets/images/mark.png", pixels: 1024, reach: 54 },
  { path: "app/assets/images/notification.png", pixels: 96, reach: 28 },
  { path: "app/public/icon-32.png", pixels: 32, reach: 30, ground: manifest.theme_color },
  { path: "app/public/icon-192.png", pixels: 192, reach: 38, ground: manifest.theme_color },
  { path: "app/public/icon-512.png", pixels: 512, reach: 38, ground: manifest.theme_color },
];

export async function drawAppIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const { path, pixels, reach, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`
      <body style="margin: 0; background: ${ground ?? "none"}">
        <svg style="display: block" viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}">${MARK}</svg>
      </body>`);
    await page.screenshot({ path, omitBackground: !ground });
  }
  await browser.close();
}
