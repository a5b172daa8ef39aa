import { create } from "zustand";
import type { JoinLink } from "@domain/join-link";

/** While there is one, the app shows nothing but its page. */
export const useJoinLink = create<{ link: JoinLink | null }>(() => ({ link: null }));
