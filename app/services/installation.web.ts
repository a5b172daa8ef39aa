import type { Installation } from "./installation";

let offer: (Event & { prompt(): Promise<unknown> }) | undefined;
let wasInstalled = false;

addEventListener("beforeinstallprompt", (event) => (offer = event as typeof offer));
addEventListener("appinstalled", () => (wasInstalled = true));

async function install(): Promise<unknown> {
  // An offer can be shown only once.
  const shown = offer?.prompt();
  offer = undefined;
  return shown;
}

function deviceOf({ userAgent, maxTouchPoints }: Navigator): Installation["device"] {
  if (/Android/.test(userAgent)) return "android";
  // An iPad calls itself a Mac.
  return /iPhone|Macintosh/.test(userAgent) && maxTouchPoints > 0 ? "iphone" : "computer";
}

export function readInstallation(): Installation {
  return {
    isInstalled: wasInstalled || matchMedia("(display-mode: standalone)").matches,
    isSecure: isSecureContext,
    device: deviceOf(navigator),
    install: offer && install,
  };
}
