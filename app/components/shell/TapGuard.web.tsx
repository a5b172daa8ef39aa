import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { watchTaps } from "@/services/tap-guard.web";

export function TapGuard({ children }: PropsWithChildren): ReactNode {
  useEffect(watchTaps, []);
  return children;
}
