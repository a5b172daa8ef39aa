import { create } from "zustand";

export interface ToastContent {
  text: string;
  /** Calm unless given: "over" warns, and "alert" reports a failure. */
  tone?: "over" | "alert";
  action?: { label: string; run: () => void };
}

export const useToast = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

export const dismissToast = (): void => useToast.setState({ toast: null });

export const showToast = (toast: ToastContent): void => useToast.setState({ toast });
