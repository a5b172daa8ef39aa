import type { ReactNode } from "react";
import { isReservation, type ListedParty } from "@domain/day-list";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { GuestMarks } from "@/components/guest/GuestMarks";
import { TABLE_ICONS } from "@/theme/symbols";

interface RowFactsProps {
  party: ListedParty;
  tables: string | null;
  warning?: string;
}

export function RowFacts({ party, tables, warning }: RowFactsProps): ReactNode {
  return (
    <Box aria-hidden className="flex-row flex-wrap items-center gap-x-1">
      <AppIcon name="people-outline" size="small" />
      <AppText figure size="label" weight="strong" className="mr-1.5">
        {party.partySize}
      </AppText>
      <AppIcon name={TABLE_ICONS[party.tableType]} />
      {tables !== null && (
        <AppText
          testID="row-table"
          size="label"
          weight="strong"
          ink={warning ? "over" : "plain"}
          className="mr-1.5 shrink"
        >
          {tables}
        </AppText>
      )}
      {isReservation(party) && party.note !== null && (
        <AppIcon name="document-text-outline" ink="accent" />
      )}
      {isReservation(party) && <GuestMarks guestId={party.guestId} />}
      {warning !== undefined && (
        <Box testID="row-warning" className="w-full flex-row items-center gap-1 pb-1">
          <AppIcon name="warning" size="small" ink="over" />
          <AppText size="caption" weight="strong" ink="over" numberOfLines={2} className="flex-1">
            {warning}
          </AppText>
        </Box>
      )}
    </Box>
  );
}
