import { create } from "zustand";

/** The walk-in whose sheet is open. */
export const useWalkInChoice = create<{ id: string | null }>(() => ({ id: null }));

export const openWalkIn = (id: string | null): void => useWalkInChoice.setState({ id });
