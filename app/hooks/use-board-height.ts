import { useWindowDimensions } from "react-native";
import { useWindowShape } from "./use-window-shape";

/** The least that the bars and the card take. */
const TAKEN = { narrow: 280, wide: 160, low: 0 };

/** The most height that the timeline or the floor can have, known before either is measured. */
export function useBoardHeight(): number {
  return useWindowDimensions().height - TAKEN[useWindowShape()];
}
