import { Component, type PropsWithChildren, type ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";

export function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <Box className="flex-1 items-center justify-center gap-3 p-6">
      <AppText role="heading" aria-level={1} size="heading" weight="heavy" className="text-center">
        {t("crashTitle")}
      </AppText>
      <AppText ink="quiet" className="text-center">
        {t("crashDetail")}
      </AppText>
      <AppButton weight="filled" label={t("retry")} onPress={onRetry} />
    </Box>
  );
}

export class CrashGuard extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
