import { Pressable, Text, View } from "react-native";
import type { Elements } from "./element-types";

export type * from "./element-types";

export const Box: Elements["Box"] = View;
export const BarePress: Elements["BarePress"] = Pressable;
export const drawText: Elements["drawText"] = (props) => <Text {...props} />;
export const drawPress: Elements["drawPress"] = (props) => <Pressable {...props} />;
