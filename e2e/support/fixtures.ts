import { test as base, expect } from "@playwright/test";
import { openVenueAt } from "@testing/client";
import { OWNER } from "@testing/fixtures";
import { FaultyProxy } from "@testing/proxy";
import { PHONE, shown, signInAs } from "@testing/screens";
import { FRIDAY_EVENING, TestServer } from "@testing/server";

// Playwright can't import the app's FAULT_MARK, since it loads that folder as CommonJS.
const LOGGED_FAULT = /Unexpected fault:|Content Security Policy/;

export const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = new TestServer({ ...FRIDAY_EVENING, webRoot: "dist/web" });
    await server.start();
    await provide(server);
    await server.dispose();
  },

  owner: ({ server }, provide) => openVenueAt(server.url).then(provide),

  /** A poor network, for a device that is opened with `{ via: network }`. */
  network: async ({ server }, provide) => {
    const proxy = await FaultyProxy.before(server.url);
    await provide(proxy);
    await proxy.close();
  },

  /** Opens a browser context of its own, signed in unless `as` is null. */
  device: async ({ browser, server }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async ({ as = OWNER, via = server, prepare, ready, ...options } = {}) => {
      const context = await browser.newContext({
        ...PHONE,
        baseURL: via.url,
        serviceWorkers: "block",
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => faults.push(error.stack));
      context.on("console", (line) => {
        if (LOGGED_FAULT.test(line.text())) faults.push(line.text());
      });
      page.on("request", (request) => {
        if (request.url().startsWith("http") && !request.url().startsWith(via.url))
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

export const AMBER = "rgb(151, 90, 0)";

export async function expectFigures(page, figures) {
  for (const [name, text] of Object.entries(figures)) {
    await expect(page.getByTestId(`occupancy-${name}`)).toHaveText(text);
  }
}

/** The list draws its first rows before the others, and until then it can't scroll far. */
export async function scrollListTo(page, offset) {
  const scroll = (list, top) => {
    list.scrollTop = top;
    return list.scrollTop;
  };
  await expect.poll(() => shown(page, "day-list").evaluate(scroll, offset)).toBe(offset);
  await page.getByTestId("occupancy-line").waitFor();
}

export { expect };
