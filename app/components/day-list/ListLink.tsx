import type { ReactNode } from "react";
import { AppIcon, type AppIconName } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Tappable } from "@/components/common/Tappable";

interface ListLinkProps {
  testID: string;
  icon: AppIconName;
  label: string;
  isExpanded?: boolean;
  onPress: () => void;
}

/** A line among or under a day's rows that leads to more. */
export function ListLink({ testID, icon, label, isExpanded, onPress }: ListLinkProps): ReactNode {
  return (
    <Tappable
      testID={testID}
      aria-expanded={isExpanded}
      onPress={onPress}
      className="w-full flex-row items-center gap-1.5 px-2.5"
    >
      <AppIcon name={icon} ink="accent" />
      <AppText size="label" weight="strong" ink="accent" className="flex-1">
        {label}
      </AppText>
    </Tappable>
  );
}
