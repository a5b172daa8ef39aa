import type { PropsWithChildren, ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { Glyph, type GlyphName } from "@/components/common/Glyph";
import { Touch } from "@/components/common/Touch";

interface ListLinkProps extends PropsWithChildren {
  testID: string;
  glyph: GlyphName;
  onPress: () => void;
}

/** A line above or below a day's rows that leads to another part of the night. */
export function ListLink({ testID, glyph, onPress, children }: ListLinkProps): ReactNode {
  return (
    <Touch testID={testID} onPress={onPress} className="flex-row items-center gap-1.5 px-2.5">
      <Glyph name={glyph} ink="accent" />
      <Box className="flex-1 flex-row flex-wrap items-center gap-x-1.5">{children}</Box>
    </Touch>
  );
}
