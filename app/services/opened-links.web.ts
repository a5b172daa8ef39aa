import { STORAGE_PREFIX } from "./storage-keys";

const KEPT = `${STORAGE_PREFIX}link`;

/** The secret leaves the address bar and the history. The tab keeps it, so a reload loses nothing. */
function takeFromAddressBar(): boolean {
  const { pathname, hash, href } = location;
  if (!/^\/join\/?$/.test(pathname) || !hash) return false;
  history.replaceState(history.state, "", "/join");
  sessionStorage.setItem(KEPT, href);
  return true;
}

// Before the navigator reads the address, since it would write the fragment back.
takeFromAddressBar();

export function watchOpenedLinks(listener: (url: string) => void): () => void {
  function tell(): void {
    const url = sessionStorage.getItem(KEPT);
    if (url) listener(url);
  }
  // A second link in the same tab loads no new page.
  const onMove = (): unknown => takeFromAddressBar() && tell();
  tell();
  addEventListener("popstate", onMove, true);
  return () => removeEventListener("popstate", onMove, true);
}

export function forgetOpenedLink(): void {
  sessionStorage.removeItem(KEPT);
}

export const openInPhoneApp = /Android|iPhone|iPad/.test(navigator.userAgent)
  ? (url: string): void => location.assign(`lounge://open/${url}`)
  : undefined;
