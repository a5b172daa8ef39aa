import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { useWindowShape } from "@/hooks/use-window-shape";
import { Box } from "./Elements";

interface ColumnsProps extends PropsWithChildren {
  head: ReactNode;
  /** Stands beside the children. Leave it out in a narrow window. */
  side?: ReactNode;
}

/** The head spans the page, except on a phone on its side, where the children need all the height. */
export function Columns({ head, side, children }: ColumnsProps): ReactNode {
  const isLow = useWindowShape() === "low";
  return (
    <Box className="w-full max-w-page flex-1 self-center">
      {!isLow && head}
      <Box className="flex-1 flex-row">
        {(isLow || side) && (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className={
              isLow ? "w-[336px] shrink-0 grow-0" : "w-[24rem] max-w-[45%] shrink-0 grow-0"
            }
          >
            {isLow && head}
            <Box className="pb-3 pl-3">{side}</Box>
          </ScrollView>
        )}
        <Box className="relative flex-1">{children}</Box>
      </Box>
    </Box>
  );
}
