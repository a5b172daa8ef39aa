import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { METER_MOTION_MS } from "@/theme/tokens";

export interface MeterSpanProps extends PropsWithChildren {
  /** Of the meter's whole length. */
  percent: number;
  className: string;
}

// withTiming jumps to its end when the system asks for reduced motion.
export function MeterSpan({ percent, className, children }: MeterSpanProps): ReactNode {
  const length = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: METER_MOTION_MS }),
  }));
  return (
    <Animated.View style={length}>
      <View className={`flex-1 ${className}`}>{children}</View>
    </Animated.View>
  );
}
