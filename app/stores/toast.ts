import { create } from "zustand";

export interface ToastContent {
  text: string;
  action?: { label: string; run: () => void };
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

export const useToast = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ toast: null });
}

export function showToast(toast: ToastContent): void {
  clearTimeout(timer);
  timer = setTimeout(dismissToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  useToast.setState({ toast });
}
