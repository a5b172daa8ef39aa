import { useState } from "react";

/** State that starts afresh whenever a day is chosen. */
export function useVisitState<Value>(
  visit: number,
  initial: Value
): [Value, (value: Value) => void] {
  const [kept, keep] = useState({ visit, value: initial });
  const set = (value: Value): void =>
    keep((last) => (last.visit === visit && last.value === value ? last : { visit, value }));
  return [kept.visit === visit ? kept.value : initial, set];
}
