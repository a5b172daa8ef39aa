import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastBar } from "@/components/shell/ToastBar";
import { useOpenSheet } from "@/hooks/use-open-sheet";
import { useTranslator } from "@/hooks/use-translator";
import { AppButton } from "./AppButton";
import { Box } from "./Elements";
import { GestureRoot, PullDown } from "./Gestures";
import { AppText } from "./AppText";

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Keeps it open, as while its write is under way. */
  isLocked?: boolean;
}

/** Open while it is mounted. iOS can't open one as another closes, so change the content instead. */
export function Sheet({ title, onClose, isLocked, children }: SheetProps): ReactNode {
  const t = useTranslator();
  const { top, bottom } = useSafeAreaInsets();
  function close(): void {
    if (!isLocked) onClose();
  }
  const isTopmost = useOpenSheet(title, close);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={close}
    >
      <GestureRoot>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-veil">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={close}
            className="min-h-touch grow"
            style={{ marginTop: top }}
          />
          {isTopmost && <ToastBar className="pb-2" />}
          <Box
            className="w-full max-w-form shrink self-center rounded-t-sheet border border-divider bg-panel"
            style={{ paddingBottom: bottom }}
          >
            <PullDown onPulled={close}>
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
            </PullDown>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 p-4 pt-2"
            >
              {children}
            </ScrollView>
          </Box>
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}
