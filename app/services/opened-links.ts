import { Linking } from "react-native";
import { reportFault } from "@/utils/faults";

/** Tells of the link that started the app, and of each later one. */
export function watchOpenedLinks(listener: (url: string) => void): () => void {
  Linking.getInitialURL().then((url) => url && listener(url), reportFault);
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}

export function forgetOpenedLink(): void {}

/** Hands a link from the browser to the phone app, where that might be installed. */
export const openInPhoneApp: ((url: string) => void) | undefined = undefined;
