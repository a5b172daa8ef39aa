// A sheet gets no history entry of its own: giving one up is asynchronous, and would race with the
// navigation that often follows. Back is undone instead, before React Navigation hears of it.

interface Entry {
  id?: string;
  /** Lies under the app's first entry, so that Back has somewhere to go inside the app. */
  isSpare?: boolean;
}

const currentEntry = (): Entry => history.state ?? {};

const takers: { close: () => void }[] = [];
let firstId: string | undefined;
let hasSpare = false;
let isTravelling = false;
let awaited: "our return" | "the navigator's return" | null = null;

function onTravel(travel: PopStateEvent): void {
  const wasAwaited = awaited;
  const taker = takers.at(-1);
  awaited = null;
  if (wasAwaited === "the navigator's return") return;
  if (wasAwaited === "our return") return travel.stopImmediatePropagation();
  if (taker) {
    travel.stopImmediatePropagation();
    awaited = "our return";
    history.forward();
    taker.close();
  } else if (currentEntry().isSpare) {
    travel.stopImmediatePropagation();
    hasSpare = false;
    history.back();
  } else {
    isTravelling = true;
    setTimeout(() => (isTravelling = false));
  }
}

/** Call it once the navigator has named the first entry. */
export function routeBackToSheets(): () => void {
  firstId = currentEntry().id;
  addEventListener("popstate", onTravel, true);
  return () => removeEventListener("popstate", onTravel, true);
}

export function takeBack(close: () => void): () => void {
  const { id } = currentEntry();
  // A sheet that Back itself opens is a screen's refusal to be left, and the navigator undoes that.
  if (isTravelling) awaited = "the navigator's return";
  else if (id === firstId && !hasSpare) {
    history.replaceState({ id, isSpare: true }, "");
    history.pushState({ id }, "");
    hasSpare = true;
  }
  const taker = { close };
  takers.push(taker);
  return () => void takers.splice(takers.indexOf(taker), 1);
}
