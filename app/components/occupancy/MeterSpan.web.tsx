import type { ReactNode } from "react";
import { View } from "react-native";
import type { MeterSpanProps } from "./MeterSpan";

export function MeterSpan({ percent, className, children }: MeterSpanProps): ReactNode {
  return (
    <View
      className={`web:duration-meter web:transition-[width] web:motion-reduce:transition-none ${className}`}
      style={{ width: `${percent}%` }}
    >
      {children}
    </View>
  );
}
