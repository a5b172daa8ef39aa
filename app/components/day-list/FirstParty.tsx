import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { ClockTime } from "@/components/common/ClockTime";
import { Box } from "@/components/common/Elements";
import { Words } from "@/components/common/Words";

/** "21:30 Ayşe Öz +1" */
export function FirstParty({ of: [first, ...others] }: { of: Reservation[] }): ReactNode {
  if (!first) return null;
  return (
    <Box className="shrink grow basis-[7rem] flex-row items-center gap-1.5">
      <ClockTime time={first.time} weight="heavy" />
      <Words weight="strong" numberOfLines={1} className="shrink">
        {first.guestName}
      </Words>
      {others.length > 0 && (
        <Words figure weight="strong" ink="quiet">
          +{others.length}
        </Words>
      )}
    </Box>
  );
}
