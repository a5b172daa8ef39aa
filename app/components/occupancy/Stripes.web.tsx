import type { ReactNode } from "react";

const STRIPE =
  "linear-gradient(90deg, transparent calc(50% - 1px), var(--on-over) 0 calc(50% + 1px), transparent 0)";

// An element for each stripe would make a hundred to lay out and paint with every tap.
export function Stripes({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <div
      className="flex-1 opacity-50"
      style={{ background: `${STRIPE} 0 / max(5px, ${100 / count}%)` }}
    />
  );
}
