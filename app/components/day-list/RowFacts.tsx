import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { Box } from "@/components/common/Elements";
import { Glyph } from "@/components/common/Glyph";
import { Words } from "@/components/common/Words";
import { readablePhone } from "@/i18n/phone-text";
import { TABLE_GLYPHS } from "@/theme/symbols";

export function RowFacts({ reservation }: { reservation: Reservation }): ReactNode {
  const { tableType, partySize, note, phone } = reservation;
  return (
    <Box aria-hidden className="shrink grow basis-[6.75rem] gap-0.5">
      <Box className="flex-row items-center gap-1">
        <Glyph name="people-outline" size="small" />
        <Words figure size="label" weight="strong" className="mr-1.5">
          {partySize}
        </Words>
        <Glyph name={TABLE_GLYPHS[tableType]} />
        {note !== null && <Glyph name="document-text-outline" ink="accent" />}
      </Box>
      <Words size="caption" ink="quiet">
        {readablePhone(phone)}
      </Words>
    </Box>
  );
}
