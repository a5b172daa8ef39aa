import { create } from "zustand";

interface LaterCode {
  /** What the web app loads after the Dashboard, by name. */
  components?: Record<string, unknown>;
  hasFailed?: boolean;
}

export const useLaterCode = create<LaterCode>(() => ({}));
