import { useWindowDimensions } from "react-native";
import { WIDE_FROM } from "@/theme/tokens";

export function useWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
