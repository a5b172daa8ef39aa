import { clsx } from "clsx";
import type { ReactNode } from "react";
import icons from "@/assets/icons.json";
import { INKS, type Ink } from "@/theme/tones";
import { drawText } from "./Elements";
import { OkeyRack } from "./OkeyRack";

/** The Ionicons that the web's font subset holds (`npm run assets` makes both), and our own. */
export type AppIconName = keyof typeof icons | "okey-rack";

const SQUARES = {
  tiny: "size-[12px]",
  small: "size-[14px]",
  medium: "size-[18px]",
  large: "size-[24px]",
};

const SIZES = {
  tiny: "text-[12px] leading-[12px]",
  small: "text-[14px] leading-[14px]",
  medium: "text-[18px] leading-[18px]",
  large: "text-[24px] leading-[24px]",
};

interface AppIconProps {
  name: AppIconName;
  size?: keyof typeof SIZES;
  ink?: Ink;
}

export function AppIcon({ name, size = "medium", ink = "quiet" }: AppIconProps): ReactNode {
  if (name === "okey-rack") return <OkeyRack ink={ink} className={SQUARES[size]} />;
  return drawText({
    "aria-hidden": true,
    maxFontSizeMultiplier: 1,
    className: clsx("shrink-0 select-none font-icon", SQUARES[size], SIZES[size], INKS[ink]),
    children: String.fromCodePoint(icons[name]),
  });
}
