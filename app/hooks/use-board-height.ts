import { useWindowDimensions } from "react-native";
import { useWindowShape } from "./use-window-shape";

/** The least that the bars and the card take, and for the timeline the week and its hours too. */
const TAKEN = {
  floor: { narrow: 240, wide: 155, low: 0 },
  timeline: { narrow: 328, wide: 240, low: 40 },
};

/** The most height that the timeline or the floor can have, known before either is measured. */
export function useBoardHeight(board: keyof typeof TAKEN): number {
  return useWindowDimensions().height - TAKEN[board][useWindowShape()];
}
