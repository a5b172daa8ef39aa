import type { PropsWithChildren, ReactNode } from "react";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Box } from "./Elements";
import { AppText } from "./AppText";

export interface LabelledProps extends PropsWithChildren {
  label: string;
  hint?: string;
  problem?: string;
  /** Puts a short control beside its label. */
  inline?: boolean;
}

export function Labelled({ label, hint, problem, inline, children }: LabelledProps): ReactNode {
  useAnnouncement(problem && `${label}: ${problem}`);
  const remark = problem ?? hint;
  return (
    <Box className="gap-1">
      <Box className={inline ? "flex-row flex-wrap items-center justify-between gap-1" : "gap-1"}>
        <AppText
          size={inline ? "body" : "label"}
          weight="strong"
          ink="quiet"
          className={inline ? "shrink grow basis-[7rem]" : undefined}
        >
          {label}
        </AppText>
        {children}
      </Box>
      {remark !== undefined && (
        <AppText
          role={problem ? "alert" : undefined}
          size="label"
          ink={problem ? "alert" : "quiet"}
        >
          {remark}
        </AppText>
      )}
    </Box>
  );
}
