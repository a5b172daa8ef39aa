// A page that is hidden meanwhile draws no frame.
const LONGEST_WAIT_MS = 100;

/** Resolves once the browser has drawn what changed, so that further work doesn't hold that up. */
export function afterFrame(): Promise<void> {
  if (document.hidden) return Promise.resolve();
  return new Promise((resolve) => {
    setTimeout(resolve, LONGEST_WAIT_MS);
    requestAnimationFrame(() => setTimeout(resolve));
  });
}
