import type { ReactNode } from "react";

export function HoursScreen(): ReactNode {
  return null;
}
