import { Component, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { Action } from "@/components/common/Action";
import { Words } from "@/components/common/Words";
import { useTranslator } from "@/hooks/use-translator";

export function CrashNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <View className="flex-1 items-center justify-center gap-3 p-6">
      <Words role="heading" size="heading" weight="heavy" className="text-center">
        {t("crashTitle")}
      </Words>
      <Words ink="quiet" className="text-center">
        {t("crashDetail")}
      </Words>
      <Action weight="filled" label={t("retry")} onPress={onRetry} />
    </View>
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
