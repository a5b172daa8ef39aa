import { Linking } from "react-native";
import { reportFault } from "@/utils/faults";
import { readStored, writeStored } from "./storage";

// Android starts an app from its list of recent ones with the link that first started it.
const FINISHED = "guests.link";

async function startingLink(): Promise<string | null> {
  const url = await Linking.getInitialURL();
  return url && url !== (await readStored(FINISHED)) ? url : null;
}

/** Tells of the link that started the app, and of each later one. */
export function watchOpenedLinks(listener: (url: string) => void): () => void {
  startingLink().then((url) => url && listener(url), reportFault);
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}

export function forgetOpenedLink(): void {
  startingLink().then((url) => url !== null && writeStored(FINISHED, url), reportFault);
}

/** Hands a link from the browser to the phone app, where that might be installed. */
export const openInPhoneApp: ((url: string) => void) | undefined = undefined;
