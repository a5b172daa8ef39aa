import type { ReactNode } from "react";

export function TablesScreen(): ReactNode {
  return null;
}
