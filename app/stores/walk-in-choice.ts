import { create } from "zustand";
import type { TableType } from "@domain/vocabulary";

/** The walk-in whose sheet is open. */
export const useWalkInChoice = create<{ id: string | null }>(() => ({ id: null }));

export const openWalkIn = (id: string | null): void => useWalkInChoice.setState({ id });

/** The type for which a new walk-in's sheet is open. It outlasts the card, which a turned phone draws anew. */
export const useNewWalkIn = create<{ tableType: TableType | null }>(() => ({ tableType: null }));

export const offerWalkIn = (tableType: TableType | null): void =>
  useNewWalkIn.setState({ tableType });
