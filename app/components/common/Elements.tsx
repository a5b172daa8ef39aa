import { Pressable, Text, View } from "react-native";
import type { Elements } from "./element-types";

export type * from "./element-types";

export const Box: Elements["Box"] = View;
export const BareText: Elements["BareText"] = Text;
export const BarePress: Elements["BarePress"] = Pressable;
