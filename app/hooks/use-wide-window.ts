import { useWindowShape } from "./use-window-shape";

export function useWideWindow(): boolean {
  return useWindowShape() === "wide";
}
