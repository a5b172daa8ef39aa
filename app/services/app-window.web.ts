import { colorScheme } from "nativewind";
import { SHADES } from "@/theme/tokens";
import { asExpected, reportFault } from "@/utils/faults";
import type { WindowLook } from "./app-window";

export function holdSplash(): void {}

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

// Tonight's list has the wifi to itself at first.
const HEAD_START_MS = 1000;

export function finishLaunch(): void {
  setTimeout(() => {
    // Pages on plain HTTP have no service workers.
    if (!__DEV__ && navigator.serviceWorker)
      installForOfflineUse(navigator.serviceWorker).catch(reportFault);
  }, HEAD_START_MS);
}

// On the web NativeWind reads "system" as light, so it gets the resolved scheme.
export function dressWindow({ language, scheme }: WindowLook): void {
  colorScheme.set(scheme);
  document.documentElement.lang = language;
  document.querySelector('meta[name="theme-color"]')?.setAttribute("content", SHADES[scheme].floor);
}
