import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { Box } from "@/components/common/Elements";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { readablePhone } from "@/i18n/phone-text";
import { TABLE_ICONS } from "@/theme/symbols";

export function RowFacts({ reservation }: { reservation: Reservation }): ReactNode {
  const { tableType, partySize, note, phone } = reservation;
  return (
    <Box aria-hidden className="shrink grow basis-[6.75rem] gap-0.5">
      <Box className="flex-row items-center gap-1">
        <AppIcon name="people-outline" size="small" />
        <AppText figure size="label" weight="strong" className="mr-1.5">
          {partySize}
        </AppText>
        <AppIcon name={TABLE_ICONS[tableType]} />
        {note !== null && <AppIcon name="document-text-outline" ink="accent" />}
      </Box>
      <AppText size="caption" ink="quiet">
        {readablePhone(phone)}
      </AppText>
    </Box>
  );
}
