import type { ReactNode } from "react";
import { AppText, type AppTextProps } from "./AppText";

interface ClockTimeProps extends Pick<AppTextProps, "size" | "weight" | "ink" | "testID"> {
  /** HH:mm on the venue's clock. It is printed as it is, so no setting of the device alters it. */
  time: string;
}

/** Has no width, height or line limit and never shrinks, so that no text size can clip it. */
export function ClockTime({ time, ...look }: ClockTimeProps): ReactNode {
  return (
    <AppText figure className="shrink-0" {...look}>
      {time}
    </AppText>
  );
}
