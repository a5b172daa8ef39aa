import { test as base, expect } from "@playwright/test";
import { Desk, OWNER } from "./desk";
import { PHONE, signInAs } from "./screens";
import { Stage } from "./stage";

export const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  stage: async ({}, provide) => {
    const stage = new Stage();
    await stage.start();
    await provide(stage);
    await stage.strike();
  },

  owner: ({ stage }, provide) => Desk.open(stage.url).then(provide),

  /** Opens a browser context of its own, signed in unless `as` is null. */
  device: async ({ browser, stage }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async ({ as = OWNER, prepare, ready, ...options } = {}) => {
      const context = await browser.newContext({
        ...PHONE,
        baseURL: stage.url,
        serviceWorkers: "block",
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => faults.push(error.stack));
      page.on(
        "console",
        (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text())
      );
      page.on("request", (request) => {
        if (request.url().startsWith("http") && !request.url().startsWith(stage.url))
          faults.push(`Left the server: ${request.url()}`);
      });
      await prepare?.(page);
      await page.goto("/");
      if (as) await Promise.all([ready?.(page), signInAs(page, as)]);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export async function expectFigures(page, figures) {
  for (const [name, text] of Object.entries(figures)) {
    await expect(page.getByTestId(`occupancy-${name}`)).toHaveText(text);
  }
}

export { expect };
