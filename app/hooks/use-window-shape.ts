import { useWindowDimensions } from "react-native";
import { LOW_WINDOW, SHORT_UNDER, WIDE_FROM } from "@/theme/tokens";

/** "low" is a phone on its side. */
export type WindowShape = "narrow" | "wide" | "low";

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  if (width >= LOW_WINDOW.widthFrom && height < LOW_WINDOW.heightUnder) return "low";
  return width >= WIDE_FROM ? "wide" : "narrow";
}

/** A small phone, or any on its side. In a wide window the card takes no height from the list. */
export function useIsShortWindow(): boolean {
  const { height } = useWindowDimensions();
  return useWindowShape() !== "wide" && height < SHORT_UNDER;
}
