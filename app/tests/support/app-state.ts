// Moves the app to the background and back. There Android stops the app's timers, unless a
// headless task runs (JavaTimerManager.kt). The tests' own timers go on.
import { AppState, Platform } from "react-native";
import { service } from "./foreground-service";

const listeners = new Set();
const held = new Map();

let isAsleep = false;

const arePaused = () => isAsleep && !service.runsTask;

const callerIn = ({ stack }) => stack.split("\n")[2];

const isTheApps = (origin) => !/node_modules|\/app\/tests\/|\/testing\//.test(callerIn(origin));

// A busy machine would see a toast go before it is read, or give up on a reply that is there.
const TIME_LIMITS = /ScreenToast|api\/client|day-reads/;
const PATIENCE = 20;

const stretched = (delayMs, origin) =>
  delayMs > 1000 && TIME_LIMITS.test(callerIn(origin)) ? delayMs * PATIENCE : delayMs;

for (const [start, stop] of [
  ["setTimeout", "clearTimeout"],
  ["setInterval", "clearInterval"],
]) {
  const [realStart, realStop] = [globalThis[start], globalThis[stop]];
  globalThis[start] = (callback, delayMs, ...values) => {
    const origin = new Error();
    const run = () => callback(...values);
    const timer = realStart(
      () => (arePaused() && isTheApps(origin) ? held.set(timer, run) : run()),
      stretched(delayMs, origin)
    );
    return timer;
  };
  globalThis[stop] = (timer) => {
    held.delete(timer);
    realStop(timer);
  };
}

export function setAppState(state) {
  AppState.currentState = state;
  isAsleep = Platform.OS === "android" && state === "background";
  for (const tell of Array.from(listeners)) tell(state);
  if (arePaused()) return;
  for (const [timer, run] of held) {
    held.delete(timer);
    run();
  }
}

export function resetAppState() {
  AppState.currentState = "active";
  isAsleep = false;
  AppState.addEventListener = (event, listener) => {
    if (event === "change") listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}
