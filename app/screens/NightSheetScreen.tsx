import type { ReactNode } from "react";

export function NightSheetScreen(): ReactNode {
  return null;
}
