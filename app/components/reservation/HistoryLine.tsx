import type { PropsWithChildren, ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Moment } from "@/components/common/Moment";

interface HistoryLineProps extends PropsWithChildren {
  at: string;
  byName: string;
  testID: string;
}

/** When, who, and then what they did. */
export function HistoryLine({ at, byName, testID, children }: HistoryLineProps): ReactNode {
  return (
    <Box testID={testID} accessible className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <Moment instant={Date.parse(at)} />
      <AppText size="label" className="shrink grow basis-[4rem]">
        {byName}
      </AppText>
      {children}
    </Box>
  );
}
