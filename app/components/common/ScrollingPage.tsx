import type { ReactNode, Ref } from "react";
import { Platform, ScrollView } from "react-native";
import { Box } from "./Elements";
import { TopBar, type TopBarProps } from "./TopBar";

interface ScrollingPageProps extends TopBarProps {
  actions?: ReactNode;
  /** Stays in view under the title, wherever the page is scrolled to. */
  pinned?: ReactNode;
  ref?: Ref<ScrollView>;
}

export function ScrollingPage({
  actions,
  pinned,
  ref,
  children,
  ...bar
}: ScrollingPageProps): ReactNode {
  return (
    <Box className="flex-1">
      <Box className="w-full max-w-form self-center">
        <TopBar {...bar}>{actions}</TopBar>
        <Box className="px-3 pb-1">{pinned}</Box>
      </Box>
      <ScrollView
        ref={ref}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
        contentContainerClassName="w-full max-w-form gap-3 self-center px-3 pb-8"
      >
        {children}
      </ScrollView>
    </Box>
  );
}
