import { useRef, useState, type ReactNode, type Ref } from "react";
import type { ListFilter } from "@domain/day-list";
import { useListEntries, useRowsInViewFirst } from "@/hooks/use-list-entries";
import { useListScroll, type DayListHandle, type Scroller } from "@/hooks/use-list-scroll";
import { useRowsInView } from "@/hooks/use-rows-in-view";
import { useIsRunningList } from "@/hooks/use-tonight";
import { useTranslator } from "@/hooks/use-translator";
import { useVisitState } from "@/hooks/use-visit-state";
import { ListRuler } from "@/utils/list-ruler";
import { EmptyDay } from "./EmptyDay";
import { EntryList, SPARE_ROWS } from "./EntryList";
import { drawLine } from "./ListLine";

interface DayListProps {
  date: string;
  visit: number;
  header?: ReactNode;
  footer?: ReactNode;
  emptyHint?: string;
  filter?: ListFilter;
  onShowAll?: () => void;
  /** Draws the header alone. */
  isOutOfSight?: boolean;
  onScroll?: (offset: number) => void;
  ref?: Ref<DayListHandle>;
}

export function DayList({
  date,
  visit,
  header,
  footer,
  emptyHint,
  filter,
  onShowAll,
  isOutOfSight,
  onScroll,
  ref,
}: DayListProps): ReactNode {
  const t = useTranslator();
  const list = useRef<Scroller>(null);
  const [ruler] = useState(() => new ListRuler());
  const [rowsInView, onMeasure] = useRowsInView(
    ruler,
    useIsRunningList(date) ? "tonight" : "other"
  );
  const firstRows = rowsInView + SPARE_ROWS;
  const [isUnfolded, setUnfolded] = useVisitState(visit, false);
  const all = useListEntries({ date, filter, isUnfolded }, isOutOfSight);
  const entries = useRowsInViewFirst(all, `${visit} ${isOutOfSight}`, firstRows);
  useListScroll({ list, ruler, entries, visit, handle: ref });
  const actions = { isUnfolded, toggleFold: () => setUnfolded(!isUnfolded), onShowAll };

  return (
    <EntryList
      ref={list}
      {...{ entries, ruler, visit, firstRows, header, footer, onMeasure }}
      keys={ruler.keysOf(entries)}
      empty={isOutOfSight ? null : <EmptyDay date={date} hint={emptyHint} />}
      draw={(entry) => drawLine(t, entry, actions)}
      onScroll={(offset) => {
        ruler.scrolledTo(offset);
        onScroll?.(offset);
      }}
    />
  );
}
