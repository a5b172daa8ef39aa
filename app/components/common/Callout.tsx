import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { useAnnouncement } from "@/hooks/use-announcement";
import { Box } from "./Elements";
import { AppIcon, type AppIconName } from "./AppIcon";
import { WASHES, type Tone } from "@/theme/tones";
import { AppText } from "./AppText";

interface CalloutProps extends PropsWithChildren {
  text: string;
  tone: Tone;
  icon: AppIconName;
}

export function Callout({ text, tone, icon, children }: CalloutProps): ReactNode {
  useAnnouncement(text);
  return (
    <Box role="alert" className={clsx("gap-2 rounded-field p-2.5", WASHES[tone])}>
      <Box className="flex-row gap-2">
        <AppIcon name={icon} ink={tone} />
        <AppText size="label" weight="strong" ink={tone} className="flex-1">
          {text}
        </AppText>
      </Box>
      {children}
    </Box>
  );
}
