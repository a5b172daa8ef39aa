// react-native-web's Modal is slow to open and close, and Safari 15 may lack <dialog>.
import { useRef, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastBar } from "@/components/shell/ToastBar";
import { useDialogKeys } from "@/hooks/use-dialog-keys.web";
import { SHEET_PANEL } from "@/theme/tones";
import { BarePress, Box } from "./Elements";
import type { SheetFrameProps } from "./SheetFrame";

/** A browser's own pull-down reloads the page, so here a sheet closes by its button or backdrop. */
export function SheetFrame({
  title,
  head,
  isTopmost,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const dialog = useRef<HTMLDivElement>(null);
  useDialogKeys(dialog, isTopmost, onClose);
  return createPortal(
    <div
      ref={dialog}
      {...(isTopmost && { role: "dialog", "aria-modal": true, "aria-label": title })}
      tabIndex={-1}
      className="box inset-0 z-[9999] bg-veil web:fixed web:outline-none web:[contain:strict]"
      // React would pass the click on to whatever opened the sheet.
      onClick={(click) => click.stopPropagation()}
    >
      <BarePress
        aria-hidden
        accessible={false}
        onPress={onClose}
        className="min-h-touch grow"
        style={{ marginTop: top }}
      />
      {isTopmost && <ToastBar className="pb-2" />}
      <Box className={SHEET_PANEL} style={{ paddingBottom: bottom }}>
        {head}
        <Box className="shrink web:overflow-y-auto web:overflow-x-hidden">
          <Box className="gap-3 p-4 pt-2">{children}</Box>
        </Box>
      </Box>
    </div>,
    document.getElementById("root")!
  );
}
