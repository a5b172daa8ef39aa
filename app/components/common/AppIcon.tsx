import { clsx } from "clsx";
import type { ReactNode } from "react";
import icons from "@/assets/icons.json";
import { INKS, type Ink } from "@/theme/tones";
import { BareText } from "./Elements";

/** The Ionicons that the web's font subset holds. `npm run assets` makes both. */
export type IconName = keyof typeof icons;

const SIZES = {
  tiny: "w-[12px] text-[12px] leading-[12px]",
  small: "w-[14px] text-[14px] leading-[14px]",
  medium: "w-[18px] text-[18px] leading-[18px]",
  large: "w-[24px] text-[24px] leading-[24px]",
};

interface AppIconProps {
  name: IconName;
  size?: keyof typeof SIZES;
  ink?: Ink;
}

export function AppIcon({ name, size = "medium", ink = "quiet" }: AppIconProps): ReactNode {
  return (
    <BareText
      aria-hidden
      maxFontSizeMultiplier={1}
      className={clsx("shrink-0 select-none font-icon", SIZES[size], INKS[ink])}
    >
      {String.fromCodePoint(icons[name])}
    </BareText>
  );
}
