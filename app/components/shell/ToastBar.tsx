import { clsx } from "clsx";
import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { guardAgainstDoubleTap } from "@/services/tap-guard";
import { dismissToast, useShownToast } from "@/stores/toast";
import { BORDERS, WASHES } from "@/theme/tones";

function close(): void {
  guardAgainstDoubleTap();
  dismissToast();
}

export function ToastBar({ className }: { className: string }): ReactNode {
  const t = useTranslator();
  const toast = useShownToast((state) => state.toast);
  if (!toast) return null;
  const { text, action, tone = "accent" } = toast;
  function act(): void {
    guardAgainstDoubleTap();
    action?.run();
    if (useShownToast.getState().toast === toast) dismissToast();
  }
  return (
    <Box className={clsx("w-full max-w-form self-center px-3", className)}>
      <Box
        testID="toast"
        role="alert"
        className={clsx(
          "flex-row flex-wrap items-center justify-end rounded-panel border py-1 pl-3 pr-1",
          BORDERS[tone],
          WASHES[tone]
        )}
      >
        <AppText size="label" weight="strong" className="shrink grow basis-[8rem]">
          {text}
        </AppText>
        {action && <AppButton weight="bare" label={action.label} onPress={act} />}
        <AppButton iconOnly icon="close" weight="bare" label={t("close")} onPress={close} />
      </Box>
    </Box>
  );
}
