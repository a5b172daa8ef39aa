// A sheet gets no history entry of its own: giving one up is asynchronous, and would race with the
// navigation that often follows. Back is undone instead, before React Navigation hears of it.

interface Entry {
  id?: string;
  /** Lies under the app's first entry, so that Back has somewhere to go inside the app. */
  isSpare?: boolean;
}

const currentEntry = (): Entry => history.state ?? {};

// A screen that refuses to be left opens a sheet, and the navigator travels back to it this soon.
const REFUSAL_MS = 1000;

const takers: { close: () => void }[] = [];
let firstId: string | undefined;
let hasSpare = false;
let isUndoing = false;
let refusableUntil = 0;

const mayBeRefusal = (): boolean => performance.now() < refusableUntil;

function settle(): void {
  refusableUntil = 0;
}

function onTravel(travel: PopStateEvent): void {
  const taker = takers.at(-1);
  const { isSpare } = currentEntry();
  if (isUndoing) {
    isUndoing = false;
  } else if (mayBeRefusal() && !isSpare) {
    return settle();
  } else if (taker) {
    isUndoing = true;
    history.forward();
    taker.close();
  } else if (isSpare) {
    hasSpare = false;
    history.back();
  } else {
    refusableUntil = performance.now() + REFUSAL_MS;
    return;
  }
  travel.stopImmediatePropagation();
}

/** Call it once the navigator has named the first entry. */
export function routeBackToSheets(): () => void {
  firstId = currentEntry().id;
  addEventListener("popstate", onTravel, true);
  addEventListener("pointerdown", settle, true);
  return () => {
    removeEventListener("popstate", onTravel, true);
    removeEventListener("pointerdown", settle, true);
  };
}

export function takeBack(close: () => void): () => void {
  const { id } = currentEntry();
  if (id === firstId && !hasSpare && !mayBeRefusal()) {
    history.replaceState({ id, isSpare: true }, "");
    history.pushState({ id }, "");
    hasSpare = true;
  }
  const taker = { close };
  takers.push(taker);
  return () => void takers.splice(takers.indexOf(taker), 1);
}
