import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Words } from "./Words";

interface PanelProps extends PropsWithChildren {
  title?: string;
  /** Stands at the end of the title's line. */
  aside?: ReactNode;
}

export function Panel({ title, aside, children }: PanelProps): ReactNode {
  return (
    <View className="gap-3 rounded-panel border border-hairline bg-panel p-3">
      {title && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Words role="heading" aria-level={2} size="heading" weight="heavy" className="shrink">
            {title}
          </Words>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
