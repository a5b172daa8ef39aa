import { Share } from "react-native";

/** Opens the system's share sheet. Some browsers have none. */
export const shareLink: ((url: string) => Promise<unknown>) | undefined = (message) =>
  Share.share({ message });
