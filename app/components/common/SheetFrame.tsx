import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastBar } from "@/components/shell/ToastBar";
import { SHEET_PANEL } from "@/theme/tones";
import { Box } from "./Elements";

const PULL_DISTANCE = 24;

export interface SheetFrameProps extends PropsWithChildren {
  title: string;
  head: ReactNode;
  isTopmost: boolean;
  onClose: () => void;
}

function PullDown({ onPulled, children }: PropsWithChildren<{ onPulled: () => void }>): ReactNode {
  const pull = Gesture.Pan()
    .withTestId("pull-down")
    .runOnJS(true)
    .activeOffsetY(PULL_DISTANCE)
    .onEnd(onPulled);
  return (
    <GestureDetector gesture={pull}>
      <View collapsable={false}>
        <View className="mt-1.5 h-1 w-9 self-center rounded-full bg-track" />
        {children}
      </View>
    </GestureDetector>
  );
}

export function SheetFrame({
  title,
  head,
  isTopmost,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, and needs its own root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-veil">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="min-h-touch grow"
            style={{ marginTop: top }}
          />
          {isTopmost && <ToastBar className="pb-2" />}
          <Box className={SHEET_PANEL} style={{ paddingBottom: bottom }}>
            <PullDown onPulled={onClose}>{head}</PullDown>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 p-4 pt-2"
            >
              {children}
            </ScrollView>
          </Box>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
