import { create } from "zustand";

/** Null while notifications are not allowed, and undefined until the device has said. */
export const usePushToken = create<{ token?: string | null }>(() => ({}));
