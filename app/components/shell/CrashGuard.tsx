import { Component, type PropsWithChildren, type ReactNode } from "react";
import { Action } from "@/components/common/Action";
import { Box } from "@/components/common/Elements";
import { Words } from "@/components/common/Words";
import { useTranslator } from "@/hooks/use-translator";

export function CrashNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <Box className="flex-1 items-center justify-center gap-3 p-6">
      <Words role="heading" aria-level={1} size="heading" weight="heavy" className="text-center">
        {t("crashTitle")}
      </Words>
      <Words ink="quiet" className="text-center">
        {t("crashDetail")}
      </Words>
      <Action weight="filled" label={t("retry")} onPress={onRetry} />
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
    return <CrashNotice onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
