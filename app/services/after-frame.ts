/** A phone draws on a thread of its own, and Android stops timers in the background, so none is used. */
export function afterFrame(): Promise<void> {
  return Promise.resolve();
}
