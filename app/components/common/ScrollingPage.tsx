import type { ReactNode, Ref } from "react";
import { Platform, ScrollView, View } from "react-native";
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
    <View className="flex-1">
      <View className="w-full max-w-form self-center">
        <TopBar {...bar}>{actions}</TopBar>
        <View className="px-3 pb-1">{pinned}</View>
      </View>
      <ScrollView
        ref={ref}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
        contentContainerClassName="w-full max-w-form gap-3 self-center px-3 pb-8"
      >
        {children}
      </ScrollView>
    </View>
  );
}
