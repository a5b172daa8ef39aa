import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { beginTap, endTap } from "@/services/tap-guard";

/** Sees each touch before any control does, those in sheets too, and keeps a repeated one. */
export function TapGuard({ children }: PropsWithChildren): ReactNode {
  return (
    <View
      testID="tap-guard"
      className="flex-1"
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY, timestamp } }) =>
        beginTap({ x: pageX, y: pageY, at: timestamp })
      }
      onTouchEnd={({ nativeEvent }) => endTap(nativeEvent.timestamp)}
    >
      {children}
    </View>
  );
}
