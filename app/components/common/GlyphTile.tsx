import { clsx } from "clsx";
import type { ReactNode } from "react";
import { WASHES, type Tone } from "@/theme/tones";
import { Box } from "./Elements";
import { Glyph, type GlyphName } from "./Glyph";

const SHAPES = { small: "rounded-md p-1", medium: "rounded-field p-[5px]" };

interface GlyphTileProps {
  name: GlyphName;
  tone?: Tone;
  size?: keyof typeof SHAPES;
}

export function GlyphTile({ name, tone = "accent", size = "medium" }: GlyphTileProps): ReactNode {
  return (
    <Box className={clsx(SHAPES[size], WASHES[tone])}>
      <Glyph name={name} ink={tone} size={size} />
    </Box>
  );
}
