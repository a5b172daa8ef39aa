import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { ClockTime } from "@/components/common/ClockTime";
import { Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";

/** "21:30 Ayşe Öz +1" */
export function FirstParty({ of: [first, ...others] }: { of: Reservation[] }): ReactNode {
  if (!first) return null;
  return (
    <Box className="shrink grow basis-[7rem] flex-row items-center gap-1.5">
      <ClockTime time={first.time} weight="heavy" />
      <AppText weight="strong" numberOfLines={1} className="shrink">
        {first.guestName}
      </AppText>
      {others.length > 0 && (
        <AppText figure weight="strong" ink="quiet">
          +{others.length}
        </AppText>
      )}
    </Box>
  );
}
