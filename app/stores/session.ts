import { create } from "zustand";
import type { SignedIn } from "@domain/schemas/accounts";

interface SessionState extends Partial<SignedIn> {
  /** The server ended the last sign-in, not the user. */
  wasEnded?: boolean;
}

export const useSession = create<SessionState>(() => ({}));
