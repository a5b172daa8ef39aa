import type { ReactNode } from "react";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";

interface HoursLineProps {
  title: string;
  value?: string;
  onPress: () => void;
}

export function HoursLine({ title, value, onPress }: HoursLineProps): ReactNode {
  return (
    <Tappable onPress={onPress} className="flex-row items-center gap-1 border-t border-divider">
      <Box className="flex-1 flex-row flex-wrap justify-between gap-x-2">
        <AppText weight="strong" className="shrink">
          {title}
        </AppText>
        {value && (
          <AppText figure ink="quiet">
            {value}
          </AppText>
        )}
      </Box>
      <AppIcon name="chevron-forward" />
    </Tappable>
  );
}
