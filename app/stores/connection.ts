import { create } from "zustand";

interface ConnectionState {
  /** The server can't be reached, whatever the device says of its network. */
  offline: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ offline: false }));
