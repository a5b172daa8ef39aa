export interface Installation {
  isInstalled: boolean;
  /** False on plain HTTP, where a browser allows no offline start and no notifications. */
  isSecure: boolean;
  device: "iphone" | "android" | "computer";
  /** The browser's own dialog, if it has offered one. */
  install?: () => Promise<unknown>;
}

export function readInstallation(): Installation {
  return { isInstalled: true, isSecure: true, device: "computer" };
}
