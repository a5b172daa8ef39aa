import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Words } from "./Words";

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
    <View className="gap-1">
      <View className={inline ? "flex-row flex-wrap items-center justify-between gap-1" : "gap-1"}>
        <Words size={inline ? "body" : "label"} weight="strong" ink="quiet">
          {label}
        </Words>
        {children}
      </View>
      {remark !== undefined && (
        <Words role={problem ? "alert" : undefined} size="label" ink={problem ? "alert" : "quiet"}>
          {remark}
        </Words>
      )}
    </View>
  );
}
