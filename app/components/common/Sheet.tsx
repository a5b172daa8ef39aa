import type { PropsWithChildren, ReactNode } from "react";
import { useOpenSheet } from "@/hooks/use-open-sheet";
import { useTranslator } from "@/hooks/use-translator";
import { AppButton } from "./AppButton";
import { Box } from "./Elements";
import { AppText } from "./AppText";
import { SheetFrame } from "./SheetFrame";

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Keeps it open, as while its write is under way. */
  isLocked?: boolean;
}

/** Open while it is mounted. iOS can't open one as another closes, so change the content instead. */
export function Sheet({ title, onClose, isLocked, children }: SheetProps): ReactNode {
  const t = useTranslator();
  function close(): void {
    if (!isLocked) onClose();
  }
  const isTopmost = useOpenSheet(title, close);
  const head = (
    <Box className="flex-row items-center gap-2 pl-4 pr-2 pt-2">
      <AppText
        role="heading"
        aria-level={2}
        size="heading"
        weight="heavy"
        numberOfLines={2}
        className="flex-1"
      >
        {title}
      </AppText>
      <AppButton
        iconOnly
        icon="close"
        weight="bare"
        label={t("close")}
        disabled={isLocked}
        onPress={close}
      />
    </Box>
  );
  return (
    <SheetFrame {...{ title, head, isTopmost }} onClose={close}>
      {children}
    </SheetFrame>
  );
}
