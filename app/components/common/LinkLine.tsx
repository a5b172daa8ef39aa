import type { ReactNode } from "react";
import { Box } from "./Elements";
import { Glyph, type GlyphName } from "./Glyph";
import { GlyphTile } from "./GlyphTile";
import { Touch } from "./Touch";
import { Words } from "./Words";

interface LinkLineProps {
  title: string;
  detail?: string;
  glyph?: GlyphName;
  disabled?: boolean;
  onPress: () => void;
}

export function LinkLine({ title, detail, glyph, disabled, onPress }: LinkLineProps): ReactNode {
  return (
    <Touch disabled={disabled} onPress={onPress} className="flex-row items-center gap-2.5">
      {glyph && <GlyphTile name={glyph} tone={disabled ? "quiet" : "accent"} />}
      <Box className="flex-1">
        <Words weight="strong">{title}</Words>
        {detail && (
          <Words size="label" ink="quiet">
            {detail}
          </Words>
        )}
      </Box>
      {!disabled && <Glyph name="chevron-forward" />}
    </Touch>
  );
}
