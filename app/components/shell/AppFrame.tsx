import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactNode } from "react";
import { KeyboardAvoidingView, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Box } from "@/components/common/Elements";
import { useScheme } from "@/hooks/use-scheme";
import { dressWindow } from "@/services/app-window";
import { noteFirstEntry } from "@/services/back-button";
import { usePreferences } from "@/stores/preferences";
import { OfflineStrip } from "./OfflineStrip";
import { ScreenToast } from "./ScreenToast";
import { TapGuard } from "./TapGuard";

/** Keeps every screen clear of the system's bars, and of Android's keyboard. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { language, theme } = usePreferences();
  const scheme = useScheme();

  useLayoutEffect(() => {
    dressWindow({ language, choice: theme, scheme });
  }, [language, theme, scheme]);

  useEffect(noteFirstEntry, []);

  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === "android"}
      behavior="padding"
      className="flex-1 bg-floor"
    >
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Box
        role="main"
        className="relative flex-1"
        style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
      >
        <OfflineStrip />
        <TapGuard>
          {children}
          <ScreenToast />
        </TapGuard>
      </Box>
    </KeyboardAvoidingView>
  );
}
