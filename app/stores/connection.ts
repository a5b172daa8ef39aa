import { create } from "zustand";

interface ConnectionState {
  /** The server can't be reached, whatever the device says of its network. */
  offline: boolean;
  /** These count up to tell a screen that what it read for itself may be out of date. */
  catchUps: number;
  teamChanges: number;
}

export const useConnection = create<ConnectionState>(() => ({
  offline: false,
  catchUps: 0,
  teamChanges: 0,
}));

export function noteTeamChange(): void {
  useConnection.setState(({ teamChanges }) => ({ teamChanges: teamChanges + 1 }));
}
