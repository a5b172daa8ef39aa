import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

function onAppState(wanted: "active" | "background", listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export const isInForeground = (): boolean => AppState.currentState === "active";

export const onForeground = (listener: () => void): (() => void) => onAppState("active", listener);

export const onBackground = (listener: () => void): (() => void) =>
  onAppState("background", listener);

/** Only a reason to try the server again: what the device says of its network proves nothing. */
export function onNetworkChange(listener: () => void): () => void {
  let known = "";
  const subscription = addNetworkStateListener(({ type, isConnected }) => {
    // Android also reports every change of signal strength.
    const state = `${type} ${isConnected}`;
    if (state !== known) listener();
    known = state;
  });
  return () => subscription.remove();
}
