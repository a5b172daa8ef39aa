import { useEffect, type ComponentType, type ReactNode } from "react";
import { laterPart } from "@/components/shell/later-part.web";
import { afterHeadStart } from "@/services/head-start.web";
import { useLaterCode } from "@/stores/later-code";
import type { LaterScreenName } from "./later-screen";

function loadLaterCode(): void {
  if (useLaterCode.getState().components) return;
  afterHeadStart
    .then(() => import("./other-screens"))
    .then(
      (components) => useLaterCode.setState({ components }),
      () => useLaterCode.setState({ hasFailed: true })
    );
}

export function laterScreen(name: LaterScreenName): ComponentType {
  const Screen = laterPart(name);
  return function LaterScreen(props): ReactNode {
    useEffect(loadLaterCode, []);
    return <Screen {...props} />;
  };
}
