import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** A browser reads out `role="alert"` by itself. A phone has to be told. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
