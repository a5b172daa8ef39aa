import { create } from "zustand";

/** The reservation whose status sheet is open. */
export const useStatusChoice = create<{ id: string | null }>(() => ({ id: null }));

export const offerStatuses = (id: string | null): void => useStatusChoice.setState({ id });
