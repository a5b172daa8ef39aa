import { clsx } from "clsx";
import type { ReactNode } from "react";
import glyphs from "@/assets/glyphs.json";
import { INKS, type Ink } from "@/theme/tones";
import { BareText } from "./Elements";

/** The Ionicons that the web's font subset holds. `npm run assets` makes both. */
export type GlyphName = keyof typeof glyphs;

const SIZES = {
  tiny: "w-[12px] text-[12px] leading-[12px]",
  small: "w-[14px] text-[14px] leading-[14px]",
  medium: "w-[18px] text-[18px] leading-[18px]",
  large: "w-[24px] text-[24px] leading-[24px]",
};

interface GlyphProps {
  name: GlyphName;
  size?: keyof typeof SIZES;
  ink?: Ink;
}

export function Glyph({ name, size = "medium", ink = "quiet" }: GlyphProps): ReactNode {
  return (
    <BareText
      aria-hidden
      maxFontSizeMultiplier={1}
      className={clsx("shrink-0 select-none font-glyph", SIZES[size], INKS[ink])}
    >
      {String.fromCodePoint(glyphs[name])}
    </BareText>
  );
}
