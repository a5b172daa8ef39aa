import { writeJoinLink } from "@domain/join-link";
import { firstMinutes, scan } from "@testing/first-minutes";
import { OWNER, PASSWORD } from "@testing/fixtures";
import { button, field, openTab, shown, signInAs, submitAccount } from "@testing/screens";
import { storedText } from "./support/browser-state";
import { expect, expectFigures, test } from "./support/fixtures";

const MIA = "mia@example.com";
const NEW_PASSWORD = "ein neues Passwort";

test("from an empty server, a waiter is in with one scan and a password, and opens offline", async ({
  browser,
  server,
}) => {
  await firstMinutes(browser, server.url);
});

test("a link outlasts a reload, another's sign-in and a lost reply, and says when it is spent", async ({
  device,
  owner,
  server,
}) => {
  const venue = "Şişe & Çay <b>Lounge</b> 🎲 ".repeat(2).trim();
  await owner.ask("PATCH /venue", { name: venue });
  await owner.hire("staff", MIA);
  const page = await device({ viewport: { width: 320, height: 568 } });
  await page.goto("/team");
  await page.getByText(MIA).click();
  await button(page, "Neuen Code erstellen").click();
  const link = await scan(page.getByTestId("qr-code"));

  await page.goto(link);
  await expect(page.getByText(`Hier ist ${OWNER} angemeldet.`)).toBeVisible();
  await button(page, "Abmelden").click();
  await expect.poll(() => storedText(page)).not.toContain(OWNER);
  await page.reload();
  await expect(page.getByText(venue)).toBeVisible();
  expect(page.url()).toBe(`${server.url}/join`);

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route("**/auth/signin", loseReply, { times: 1 });
  await shown(page, "auth-password").fill(NEW_PASSWORD);
  await shown(page, "auth-password").press("Enter");
  await expect(page.getByText("Der Server ist nicht erreichbar.")).toBeVisible();
  await shown(page, "auth-submit").click();
  await expectFigures(page, { tables: "0 / 14" });
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain("code=");
  await expect(page).toHaveURL("/");

  const late = await device({ as: null });
  await late.goto(link);
  await shown(late, "auth-password").fill("noch ein Passwort");
  await shown(late, "auth-submit").click();
  await expect(late.getByText("Dieser Link ist abgelaufen oder schon benutzt.")).toBeVisible();

  const { email, code } = await owner.ask("POST /members", { email: "can@x.de", role: "staff" });
  await late.goto(writeJoinLink({ address: server.url, email, code }));
  await expect(shown(late, "auth-email")).toHaveValue(email);
  expect(late.url()).toBe(`${server.url}/join`);
  await late.goto("/join#email=can%40x.de&co");
  await expect(late.getByText("Der Link ist unvollständig.")).toBeVisible();
  await expect(button(late, "Ich habe einen Code")).toBeVisible();
});

test("a booking's link survives signing in, and a phone is handed over with nothing on it", async ({
  device,
  owner,
}) => {
  const { id } = await owner.book({ date: "2027-01-22" });
  await owner.hire("staff", MIA);
  const tablet = await owner.signIn(MIA);
  const page = await device({ as: null });
  const submitted = [];
  await page.exposeFunction("noteSubmit", (fields) => submitted.push(fields));
  await page.addInitScript(() =>
    addEventListener("submit", ({ target }) =>
      window.noteSubmit([...target.querySelectorAll("input")].map((input) => input.autocomplete))
    )
  );
  await page.goto(`/booking/${id}`);
  await button(page, "Zeigen").click();
  await page.reload();
  await submitAccount(page, MIA);
  await expect(page.getByText("Freitag, 22. Januar 2027")).toBeVisible();
  await button(page, "Zurück").click();

  await openTab(page, "Einstellungen");
  await button(page, "Konto und Passwort").click();
  await field(page, "Bisheriges Passwort").fill("falsch");
  await field(page, "Neues Passwort").fill(NEW_PASSWORD);
  await button(page, "Passwort ändern").click();
  await expect(page.getByText("Das Passwort stimmt nicht.")).toBeVisible();
  await field(page, "Bisheriges Passwort").fill(PASSWORD);
  await field(page, "Neues Passwort").press("Enter");
  await expect(page.getByText("Dein Passwort ist geändert")).toBeVisible();
  expect((await tablet.send("GET /venue")).status).toBe(401);
  const change = ["username", "current-password", "new-password"];
  expect(submitted).toEqual([["username", "current-password"], change, change]);

  await button(page, "Abmelden").filter({ visible: true }).click();
  await expect(shown(page, "auth-email")).toHaveValue("");
  await expect.poll(() => storedText(page)).not.toMatch(/Ayşe|3920012|mia|token/);
  await signInAs(page, MIA, NEW_PASSWORD);
  await expect(page).toHaveURL("/");
});

test("registering is offered only where it would work", async ({ device, owner }) => {
  const outside = { as: null, extraHTTPHeaders: { "x-forwarded-for": "192.0.2.1" } };
  const answered = (page) => void (page.options = page.waitForResponse("**/auth/options"));
  const page = await device({ ...outside, prepare: answered });
  expect(await (await page.options).json()).toMatchObject({ signUp: false });
  await submitAccount(page, owner.member.email, "falsch");
  await expect(page.getByText("E-Mail oder Passwort ist falsch.")).toBeVisible();
  await expect(button(page, "Neue Lounge registrieren")).toHaveCount(0);
});

test("a new admin's checklist leads to each step, ticks itself off, and stays dismissed", async ({
  device,
  owner,
}) => {
  const page = await device({
    userAgent: "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)",
  });
  const checklist = page.getByTestId("setup-checklist");
  await expect(checklist).toContainText("1 von 6 erledigt");
  await owner.ask("PATCH /venue", {
    stayOkey: 180,
    hoursByWeekday: Array(7).fill({ opens: "18:00", closes: "03:00" }),
  });
  await expect(checklist).toContainText("3 von 6 erledigt");

  await page.getByTestId("setup-team").click();
  await field(page, "E-Mail").fill(MIA);
  await button(page, "Einladen").click();
  await button(page, "Schließen").click();
  await button(page, "Zurück").click();
  await expect(page.getByTestId("setup-team")).toHaveAccessibleName(/erledigt/);

  await page.getByTestId("setup-install").click();
  await expect(page.getByText("Zum Home-Bildschirm")).toBeVisible();
  await button(page, "Schließen").click();
  await expect(page.getByText("nicht verschlüsselt")).toHaveCount(0);
  await openTab(page, "Übersicht");
  await button(page, "Erste Schritte ausblenden").click();
  await expect(checklist).toHaveCount(0);
  expect(await owner.ask("GET /members/me/setup")).toMatchObject({ isDismissed: true });
});

test("plain HTTP is explained to admins, and a sub-path on its page", async ({
  browser,
  server,
  owner,
}) => {
  // The browser takes only loopback for secure, so this name stands for the venue's network.
  const context = await browser.newContext({ locale: "de-DE", serviceWorkers: "block" });
  await context.routeWebSocket(/lounge\.test/, (socket) => socket.close());
  await context.route("http://lounge.test/**", async (route) => {
    const url = route.request().url().replace("http://lounge.test", server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await context.route("http://proxy.test/**", async (route) =>
    route.request().url().endsWith("/lounge/")
      ? route.fulfill({ response: await route.fetch({ url: server.url }) })
      : route.fulfill({ status: 404 })
  );
  const page = await context.newPage();
  await page.goto("http://proxy.test/lounge/");
  await expect(page.getByText("Sie braucht einen eigenen Hostnamen")).toBeVisible();

  await page.goto("http://lounge.test/settings");
  await submitAccount(page, owner.member.email);
  await expect(page.getByText("Ohne HTTPS erlauben Browser keinen Start ohne Netz")).toBeVisible();
  await context.unrouteAll({ behavior: "ignoreErrors" });
  await context.close();
});
