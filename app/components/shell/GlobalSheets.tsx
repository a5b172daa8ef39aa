import type { ReactNode } from "react";
import { StatusSheet } from "@/components/day-list/StatusSheet";

/** The sheets that any screen can open. */
export function GlobalSheets(): ReactNode {
  return <StatusSheet />;
}
