import type { ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { CapacityPrompt } from "@/components/occupancy/CapacityPrompt";
import { UnknownDay } from "@/components/occupancy/UnknownDay";

/** Stands in for the floor or the timeline while the night is unknown or has no tables. */
export function NoTables({ night, isKnown }: { night: string; isKnown: boolean }): ReactNode {
  return <Box className="px-3">{isKnown ? <CapacityPrompt /> : <UnknownDay date={night} />}</Box>;
}
