import type { PropsWithChildren, ReactNode } from "react";
import { AppText } from "@/components/common/AppText";

export function Remark({ children }: PropsWithChildren): ReactNode {
  return (
    <AppText size="label" ink="quiet">
      {children}
    </AppText>
  );
}
