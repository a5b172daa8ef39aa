import type { ReactNode } from "react";
import type { GapProps } from "./Gap";

// On the web a Pressable doesn't say where it was pressed. A click by keyboard has no detail.
export function Gap({ label, onPress, ...extent }: GapProps): ReactNode {
  return (
    <button
      data-testid="timeline-gap"
      aria-label={label}
      onClick={({ detail, nativeEvent, currentTarget }) =>
        onPress(detail === 0 ? 0 : nativeEvent.offsetX / currentTarget.clientWidth)
      }
      className="box absolute inset-y-0 active:bg-accent-wash web:cursor-pointer"
      style={extent}
    />
  );
}
