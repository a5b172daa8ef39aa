import { create } from "zustand";

/** The open sheets, topmost last. */
export const useSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

export function addSheet(id: string): () => void {
  useSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useSheets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}
