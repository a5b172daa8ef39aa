import type { PropsWithChildren, ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { AppIcon, type IconName } from "@/components/common/AppIcon";
import { Tappable } from "@/components/common/Tappable";

interface ListLinkProps extends PropsWithChildren {
  testID: string;
  icon: IconName;
  onPress: () => void;
}

/** A line above or below a day's rows that leads to another part of the night. */
export function ListLink({ testID, icon, onPress, children }: ListLinkProps): ReactNode {
  return (
    <Tappable testID={testID} onPress={onPress} className="flex-row items-center gap-1.5 px-2.5">
      <AppIcon name={icon} ink="accent" />
      <Box className="flex-1 flex-row flex-wrap items-center gap-x-1.5">{children}</Box>
    </Tappable>
  );
}
