import { create } from "zustand";
import type { Guest } from "@domain/schemas/guests";

export type GuestsById = Record<string, Guest>;

/** The guests of the days on this device who have a note, a visit or a no-show. */
export const useGuests = create<{ byId: GuestsById }>(() => ({ byId: {} }));

export function useKnownGuest(id: string | null | undefined): Guest | undefined {
  return useGuests(({ byId }) => (id ? byId[id] : undefined));
}
