import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

const PULL_DISTANCE = 24;

export interface PullDownProps extends PropsWithChildren {
  onPulled: () => void;
}

// On Android a modal is a window of its own, and needs its own root.
export function GestureRoot({ children }: PropsWithChildren): ReactNode {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

export function PullDown({ onPulled, children }: PullDownProps): ReactNode {
  const pull = Gesture.Pan()
    .withTestId("pull-down")
    .runOnJS(true)
    .activeOffsetY(PULL_DISTANCE)
    .onEnd(onPulled);
  return (
    <GestureDetector gesture={pull}>
      <View collapsable={false}>
        <View className="mt-1.5 h-1 w-9 self-center rounded-full bg-track" />
        {children}
      </View>
    </GestureDetector>
  );
}
