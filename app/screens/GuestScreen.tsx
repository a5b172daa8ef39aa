import type { ReactNode } from "react";

export function GuestScreen(): ReactNode {
  return null;
}
