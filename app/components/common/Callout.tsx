import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Box } from "./Elements";
import { Glyph, type GlyphName } from "./Glyph";
import { WASHES, type Tone } from "@/theme/tones";
import { Words } from "./Words";

interface CalloutProps extends PropsWithChildren {
  text: string;
  tone: Tone;
  glyph: GlyphName;
}

export function Callout({ text, tone, glyph, children }: CalloutProps): ReactNode {
  useAnnouncement(text);
  return (
    <Box role="alert" className={clsx("gap-2 rounded-field p-2.5", WASHES[tone])}>
      <Box className="flex-row gap-2">
        <Glyph name={glyph} ink={tone} />
        <Words size="label" weight="strong" ink={tone} className="flex-1">
          {text}
        </Words>
      </Box>
      {children}
    </Box>
  );
}
