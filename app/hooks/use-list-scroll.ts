import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type Ref,
  type RefObject,
} from "react";
import type { FlatList } from "react-native";
import { NOW_ENTRY } from "./use-list-entries";

// The first jump aims by guessed heights. The later ones correct it once the rows are measured.
const AIM_AFTER_MS = [0, 150, 400];
const NOW_LINE = { item: NOW_ENTRY, viewPosition: 0.35, animated: false };

export interface DayListHandle {
  showTop(): void;
  showNow(): void;
}

/** Opens each day at its top, and fills in `handle`. The result takes the list's offset. */
export function useListScroll(
  list: RefObject<FlatList<string> | null>,
  date: string,
  handle?: Ref<DayListHandle>
): (offset: number) => void {
  const aims = useRef<ReturnType<typeof setTimeout>[]>([]);
  const isScrolled = useRef(false);

  // In a browser even a scroll that moves nothing lays the page out again.
  function showTop(): void {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function showNow(): void {
    const aim = (): void => list.current?.scrollToItem(NOW_LINE);
    aims.current = AIM_AFTER_MS.map((delay) => setTimeout(aim, delay));
  }

  const stopAiming = (): void => aims.current.splice(0).forEach(clearTimeout);
  useEffect(() => stopAiming, []);
  useLayoutEffect(showTop, [list, date]);
  useImperativeHandle(handle, () => ({ showTop, showNow }));
  return (offset) => {
    isScrolled.current = offset > 0;
  };
}
