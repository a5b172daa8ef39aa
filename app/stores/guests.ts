import { create } from "zustand";
import type { GuestStanding } from "@domain/guest-marks";

export type GuestsById = Record<string, GuestStanding>;

/** The guests of the days on this device who have a note, a visit or a no-show. */
export const useGuests = create<{ byId: GuestsById }>(() => ({ byId: {} }));

export function useKnownGuest(id: string | null | undefined): GuestStanding | undefined {
  return useGuests(({ byId }) => (id ? byId[id] : undefined));
}
