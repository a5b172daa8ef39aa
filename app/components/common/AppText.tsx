import { clsx } from "clsx";
import type { ReactNode } from "react";
import { INKS, type Ink } from "@/theme/tones";
import { drawText, type BareTextProps } from "./Elements";

const SIZES = {
  hero: "text-hero tracking-tight",
  title: "text-title tracking-tight",
  heading: "text-heading tracking-tight",
  field: "text-field",
  body: "text-body",
  label: "text-label",
  caption: "text-caption",
  // For grids of seven, which have no room to follow the text size all the way.
  gridFigure: "text-heading web:text-[min(1.125rem,24px)] web:leading-tight",
  gridLabel: "text-caption web:text-[min(0.75rem,16px)] web:leading-snug",
};
const GRID_SCALE_LIMIT = 1.35;

const WEIGHTS = { regular: "font-regular", strong: "font-strong", heavy: "font-heavy" };

const TABULAR: BareTextProps["style"] = { fontVariant: ["tabular-nums"] };

export interface AppTextProps extends Omit<BareTextProps, "style"> {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  ink?: Ink;
  /** Digits of one width, kept on one line. */
  figure?: boolean;
}

export function AppText({
  size = "body",
  weight = "regular",
  ink = "plain",
  figure,
  className,
  ...text
}: AppTextProps): ReactNode {
  return drawText({
    className: clsx(
      SIZES[size],
      WEIGHTS[weight],
      INKS[ink],
      figure && "web:whitespace-nowrap",
      className
    ),
    style: figure ? TABULAR : undefined,
    maxFontSizeMultiplier: size.startsWith("grid") ? GRID_SCALE_LIMIT : undefined,
    ...text,
  });
}
