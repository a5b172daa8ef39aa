import { create } from "zustand";

export interface ToastContent {
  text: string;
  /** Calm unless given: "over" warns, and "alert" reports a failure. */
  tone?: "over" | "alert";
  /** The id of the record that it is about. */
  subject?: string;
  action?: { label: string; run: () => void };
}

interface ToastState {
  toast: ToastContent | null;
  waiting: ToastContent[];
}

export const useShownToast = create<ToastState>(() => ({ toast: null, waiting: [] }));

export function dismissToast(): void {
  useShownToast.setState(({ waiting: [toast = null, ...waiting] }) => ({ toast, waiting }));
}

/** Bad news is never displaced unread, except by later news of the same record. */
export function showToast(next: ToastContent): void {
  useShownToast.setState(({ toast, waiting }) => {
    const isStillNews = ({ tone, subject, text }: ToastContent): boolean =>
      tone !== undefined && (subject ? subject !== next.subject : text !== next.text);
    const [first = next, ...others] = [...[toast ?? [], waiting].flat().filter(isStillNews), next];
    return { toast: first, waiting: others };
  });
}
