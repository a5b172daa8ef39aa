import { clsx } from "clsx";
import type { ReactNode } from "react";
import { INK_FILLS, type Ink } from "@/theme/tones";
import { Box } from "./Elements";

const TILES = [1, 2, 3];

/** Three numbered tiles on a rack, which no icon font has. It fills the square that it is given. */
export function OkeyRack({ ink, className }: { ink: Ink; className: string }): ReactNode {
  return (
    <Box aria-hidden className={clsx("justify-center gap-[1px]", className)}>
      <Box className="h-1/2 flex-row justify-center gap-[1px]">
        {TILES.map((tile) => (
          <Box key={tile} className={clsx("w-[28%] items-center rounded-[1px]", INK_FILLS[ink])}>
            <Box className="mt-[2px] h-[30%] w-[40%] rounded-full bg-panel" />
          </Box>
        ))}
      </Box>
      <Box className={clsx("h-[14%] rounded-[1px]", INK_FILLS[ink])} />
    </Box>
  );
}
