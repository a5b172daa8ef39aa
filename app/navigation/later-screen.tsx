import type { ComponentType } from "react";
import * as screens from "./other-screens";

export type LaterScreenName = keyof typeof screens;

export function laterScreen(name: LaterScreenName): ComponentType {
  return { ...screens }[name] as ComponentType;
}
