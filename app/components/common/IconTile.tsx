import { clsx } from "clsx";
import type { ReactNode } from "react";
import { WASHES, type Tone } from "@/theme/tones";
import { Box } from "./Elements";
import { AppIcon, type AppIconName } from "./AppIcon";

const SHAPES = { small: "rounded-md p-1", medium: "rounded-field p-[5px]" };

interface IconTileProps {
  name: AppIconName;
  tone?: Tone;
  size?: keyof typeof SHAPES;
}

export function IconTile({ name, tone = "accent", size = "medium" }: IconTileProps): ReactNode {
  return (
    <Box className={clsx(SHAPES[size], WASHES[tone])}>
      <AppIcon name={name} ink={tone} size={size} />
    </Box>
  );
}
