import { expect, type Page } from "@playwright/test";
import { launchChromium } from "../scripts/chromium";
import {
  button,
  enterCapacities,
  field,
  PHONE,
  shown,
  signUpAs,
  startReservation,
} from "@testing/screens";

/** In a browser: signs up, sets 10 / 2 / 2 tables, books a party of four for today and sees 7 %. */
export async function takeFirstBooking(url: string, watch?: (page: Page) => void): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ ...PHONE, ignoreHTTPSErrors: true });
    watch?.(page);
    await page.goto(url);
    await signUpAs(page);
    await enterCapacities(page, 10, 2, 2);
    const chosenDay = await page.getByRole("button", { pressed: true }).getAttribute("data-testid");
    await startReservation(page);
    await field(page, "Datum").fill(String(chosenDay).replace("day-", ""));
    await field(page, "Uhrzeit").selectOption("21:15");
    await button(page, "Speichern").click();
    await expect(shown(page, "reservation-time")).toHaveText("21:15", { timeout: 20_000 });
    await expect(shown(page, "occupancy-percent")).toHaveText("7 %");
    await expect(shown(page, "occupancy-tables")).toHaveText("1 / 14");
    await expect(shown(page, "occupancy-guests")).toHaveText("4");
  } finally {
    await browser.close();
  }
}
