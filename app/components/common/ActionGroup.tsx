import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

export function ActionGroup({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap justify-end gap-2">{children}</View>;
}
