export const awaitInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export const cachedDays = (page) =>
  page.evaluate(() =>
    Object.keys(localStorage).flatMap((key) => key.match(/\d{4}-\d\d-\d\d$/) ?? [])
  );

export const shownNotifications = (page) =>
  page.evaluate(() => JSON.parse(sessionStorage.shown ?? "[]"));

/** Notes each notification on its way to the browser, since a repeat would replace its twin unseen. */
function noteNotifications() {
  const note = (title, { body }) => {
    sessionStorage.shown = JSON.stringify([
      ...JSON.parse(sessionStorage.shown ?? "[]"),
      `${title} | ${body}`,
    ]);
  };
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = function (...message) {
    return showNotification.apply(this, message).then(() => note(...message));
  };
  window.Notification = class extends Notification {
    constructor(...message) {
      super(...message);
      window.lastNotification = this;
      note(...message);
    }
  };
}

export const NOTIFIED = {
  permissions: ["notifications"],
  prepare: (page) => page.addInitScript(noteNotifications),
  ready: (page) => page.waitForResponse((response) => response.request().method() === "PATCH"),
};

export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { opened, open };
}

export const UNAVAILABLE = { status: 503, json: { error: "unavailable", message: "Busy" } };
