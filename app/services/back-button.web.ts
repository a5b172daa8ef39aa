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
let isUndoing = false;
// Where the navigator has travelled since the last touch or key. A sheet that opens meanwhile is a
// screen's refusal to be left, and the navigator's own way back to that screen has to pass.
const travelled = new Set<string | undefined>();

function onInput(): void {
  travelled.clear();
  isUndoing = false;
}

function onTravel(travel: PopStateEvent): void {
  const taker = takers.at(-1);
  const { id, isSpare } = currentEntry();
  const isWayBack = travelled.size === 1 && !travelled.has(id);
  if (isUndoing) {
    isUndoing = false;
  } else if (taker && !isWayBack) {
    isUndoing = true;
    travelled.clear();
    history.forward();
    taker.close();
  } else if (isSpare) {
    hasSpare = false;
    history.back();
  } else {
    if (travelled.size === 2) travelled.clear();
    return void travelled.add(id);
  }
  travel.stopImmediatePropagation();
}

// As the file loads, since the window calls its listeners in order and the navigator must come last.
addEventListener("popstate", onTravel);
addEventListener("pointerdown", onInput, true);
addEventListener("keydown", onInput, true);

/** Call it once the navigator has named the entry that the app started on. */
export function noteFirstEntry(): void {
  firstId = currentEntry().id;
}

export function takeBack(close: () => void): () => void {
  const { id } = currentEntry();
  if (id === firstId && !hasSpare && travelled.size === 0) {
    history.replaceState({ id, isSpare: true }, "");
    history.pushState({ id }, "");
    hasSpare = true;
  }
  const taker = { close };
  takers.push(taker);
  return () => void takers.splice(takers.indexOf(taker), 1);
}
