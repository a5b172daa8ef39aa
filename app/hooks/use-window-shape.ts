import { useWindowDimensions } from "react-native";
import { LOW_WINDOW, WIDE_FROM } from "@/theme/tokens";

/** "low" is a phone on its side. */
export type WindowShape = "narrow" | "wide" | "low";

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  if (width >= LOW_WINDOW.widthFrom && height < LOW_WINDOW.heightUnder) return "low";
  return width >= WIDE_FROM ? "wide" : "narrow";
}
