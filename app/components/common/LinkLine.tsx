import type { ReactNode } from "react";
import { Box } from "./Elements";
import { AppIcon, type AppIconName } from "./AppIcon";
import { IconTile } from "./IconTile";
import { Tappable } from "./Tappable";
import { AppText } from "./AppText";

interface LinkLineProps {
  title: string;
  detail?: string;
  icon?: AppIconName;
  disabled?: boolean;
  onPress: () => void;
}

export function LinkLine({ title, detail, icon, disabled, onPress }: LinkLineProps): ReactNode {
  return (
    <Tappable disabled={disabled} onPress={onPress} className="flex-row items-center gap-2.5">
      {icon && <IconTile name={icon} tone={disabled ? "quiet" : "accent"} />}
      <Box className="flex-1">
        <AppText weight="strong">{title}</AppText>
        {detail && (
          <AppText size="label" ink="quiet">
            {detail}
          </AppText>
        )}
      </Box>
      {!disabled && <AppIcon name="chevron-forward" />}
    </Tappable>
  );
}
