import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTranslator } from "@/hooks/use-translator";
import { dismissToast, useToast } from "@/stores/toast";

export function ToastBar(): ReactNode {
  const t = useTranslator();
  const toast = useToast((state) => state.toast);
  useAnnouncement(toast?.text);
  if (!toast) return null;
  return (
    <Box className="absolute bottom-[68px] w-full max-w-form self-center px-3">
      <Box
        testID="toast"
        role="alert"
        className="flex-row flex-wrap items-center justify-end rounded-panel border border-accent-ink bg-accent-wash py-1 pl-3 pr-1"
      >
        <AppText size="label" weight="strong" className="shrink grow basis-[8rem]">
          {toast.text}
        </AppText>
        {toast.action && (
          <AppButton weight="bare" label={toast.action.label} onPress={toast.action.run} />
        )}
        <AppButton iconOnly icon="close" weight="bare" label={t("close")} onPress={dismissToast} />
      </Box>
    </Box>
  );
}
