import { SHADES } from "@/theme/tokens";
import { asExpected, reportFault } from "@/utils/faults";
import type { WindowLook } from "./app-window";
import { loadIcons } from "./fonts.web";
import { afterHeadStart, noteFirstDraw } from "./head-start.web";

// Asked for this early, the icons have left the wifi when tonight's list needs it.
export function beginLaunch(): void {
  loadIcons();
}

// A host stand stays open for weeks. A new release takes over once the page is out of sight and on
// the Dashboard, where nothing typed can be lost.
function reloadWhenUnseen(): void {
  const reload = (): void => {
    if (document.hidden && location.pathname === "/") location.reload();
  };
  document.addEventListener("visibilitychange", reload);
  reload();
}

async function installForOfflineUse(workers: ServiceWorkerContainer): Promise<void> {
  let isControlled = workers.controller !== null;
  workers.addEventListener("controllerchange", () => {
    if (isControlled) reloadWhenUnseen();
    isControlled = true;
  });
  // Both need the network.
  await workers.register("/sw.js").catch(asExpected);
  const registration = await workers.ready;
  document.addEventListener("visibilitychange", () =>
    registration.update().catch(asExpected).catch(reportFault)
  );
}

export function finishLaunch(): void {
  noteFirstDraw();
  // The browser fetches the manifest and its icon as soon as the page names it.
  void afterHeadStart.then(() =>
    document.head.insertAdjacentHTML("beforeend", '<link rel="manifest" href="/manifest.json">')
  );
  // Pages on plain HTTP have no service workers.
  if (!__DEV__ && navigator.serviceWorker)
    afterHeadStart.then(() => installForOfflineUse(navigator.serviceWorker)).catch(reportFault);
}

export function dressWindow({ language, scheme }: WindowLook): void {
  document.documentElement.classList.toggle("dark", scheme === "dark");
  document.documentElement.lang = language;
  document.querySelector('meta[name="theme-color"]')?.setAttribute("content", SHADES[scheme].floor);
}
