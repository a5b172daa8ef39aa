import type { ReactNode } from "react";
import { StatusSheet } from "@/components/day-list/StatusSheet";
import { NewWalkInSheet } from "@/components/walk-in/NewWalkInSheet";
import { WalkInSheet } from "@/components/walk-in/WalkInSheet";

/** The sheets that any screen can open. */
export function GlobalSheets(): ReactNode {
  return (
    <>
      <StatusSheet />
      <NewWalkInSheet />
      <WalkInSheet />
    </>
  );
}
