import { expect, type Browser, type Locator, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";
import { button, enterCapacities, field, openTab, PHONE, shown, signUpAs } from "./screens";

const WAITER = "mia@example.com";

/** Reads the pixels, as a camera would. */
export async function scan(qrCode: Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(await qrCode.screenshot());
  const found = jsQR(new Uint8ClampedArray(data), width, height);
  if (!found) throw new Error("The QR code cannot be read");
  return found.data;
}

async function openVenueAndInvite(owner: Page, url: string): Promise<string> {
  await owner.goto(url);
  await signUpAs(owner);
  await enterCapacities(owner, 10, 2, 2);
  await openTab(owner, "Einstellungen");
  await button(owner, "Team").click();
  await field(owner, "E-Mail").fill(WAITER);
  await button(owner, "Einladen").click();
  return scan(owner.getByTestId("qr-code"));
}

async function joinAndGoOffline(waiter: Page, url: string, link: string): Promise<void> {
  const asked: string[] = [];
  waiter.on("request", (request) => asked.push(request.url().split("#")[0] ?? ""));
  await waiter.goto(link);
  await expect(waiter.getByText("Mavi Lounge")).toBeVisible();
  await expect(shown(waiter, "auth-email")).toHaveValue(WAITER);
  expect(waiter.url()).toBe(`${url}/join`);
  await shown(waiter, "auth-password").fill("mein eigenes Passwort");
  await shown(waiter, "auth-submit").click();
  await expect(waiter.getByTestId("occupancy-tables")).toHaveText("0 / 14");
  expect(asked.join()).not.toMatch(/mia|code=/);

  await waiter.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      Object.keys(localStorage).some((key) => /\d-\d\d$/.test(key))
  );
  await waiter.context().setOffline(true);
  await waiter.goto(url);
  await expect(waiter.getByText("Offline", { exact: true })).toBeVisible();
  await expect(waiter.getByTestId("occupancy-tables")).toHaveText("0 / 14");
}

/** From an empty server to a waiter on a second phone, whose app then opens with no network. */
export async function firstMinutes(browser: Browser, url: string): Promise<void> {
  const owner = await browser.newContext({ ...PHONE, colorScheme: "dark" });
  const waiter = await browser.newContext(PHONE);
  try {
    const link = await openVenueAndInvite(await owner.newPage(), url);
    expect(link).toMatch(/\/join#email=mia%40example.com&code=\w{8}&venue=Mavi%20Lounge$/);
    await joinAndGoOffline(await waiter.newPage(), url, link);
  } finally {
    await Promise.all([owner.close(), waiter.close()]);
  }
}
