import { Platform } from "react-native";

/** Only the image role makes a browser's screen reader say the label in place of the parts. */
export const READ_AS_ONE = Platform.OS === "web" ? "img" : "summary";
