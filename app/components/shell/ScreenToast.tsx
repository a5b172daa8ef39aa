import { useEffect, type ReactNode } from "react";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useSheets } from "@/stores/sheets";
import { dismissToast, useShownToast } from "@/stores/toast";
import { ToastBar } from "./ToastBar";

const SHOWN_MS = { brief: 4000, long: 8000 };

/** Times each toast, and draws it unless a sheet does: nothing can lie above a phone's modal. */
export function ScreenToast(): ReactNode {
  const toast = useShownToast((state) => state.toast);
  const isCovered = useSheets(({ ids }) => ids.length > 0);
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, SHOWN_MS[toast.action || toast.tone ? "long" : "brief"]);
    return () => clearTimeout(timer);
  }, [toast]);
  return !isCovered && <ToastBar className="absolute bottom-[68px]" />;
}
