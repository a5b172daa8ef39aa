import { Linking } from "react-native";
import { reportFault } from "@/utils/faults";
import { readStored, writeStored } from "./storage";

/** Tells links apart, and holds neither the address nor the code that they carry. */
const checksumOf = (url: string): number =>
  [...url].reduce((sum, letter) => (Math.imul(sum, 31) + letter.charCodeAt(0)) | 0, 0);

/** Android starts an app from its list of recent ones with the link that first started it. */
async function startingLink(): Promise<string | null> {
  const url = await Linking.getInitialURL();
  return url && checksumOf(url) !== (await readStored("finishedLink")) ? url : null;
}

/** Tells of the link that started the app, and of each later one. */
export function watchOpenedLinks(listener: (url: string) => void): () => void {
  startingLink().then((url) => url && listener(url), reportFault);
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}

export function forgetOpenedLink(): void {
  startingLink().then(
    (url) => url !== null && writeStored("finishedLink", checksumOf(url)),
    reportFault
  );
}

/** Hands a link from the browser to the phone app, where that might be installed. */
export const openInPhoneApp: ((url: string) => void) | undefined = undefined;
