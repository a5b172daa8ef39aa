import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";

interface PagerProps {
  title: string;
  earlier: string;
  later: string;
  onTurn: (step: -1 | 1) => void;
}

export function Pager({ title, earlier, later, onTurn }: PagerProps): ReactNode {
  return (
    <Box className="flex-row items-center gap-1">
      <AppButton iconOnly icon="chevron-back" label={earlier} onPress={() => onTurn(-1)} />
      <AppText aria-live="polite" weight="heavy" className="flex-1 text-center">
        {title}
      </AppText>
      <AppButton iconOnly icon="chevron-forward" label={later} onPress={() => onTurn(1)} />
    </Box>
  );
}
