import { clsx } from "clsx";
import { createContext, use, useRef, useState, type ReactNode, type Ref } from "react";
import { FlatList, View, type CellRendererProps, type LayoutChangeEvent } from "react-native";
import { lengthOfRows, type ListEntry, type ListFilter } from "@domain/day-list";
import { Box } from "@/components/common/Elements";
import { useListEntries, useRowsInViewFirst } from "@/hooks/use-list-entries";
import { useListScroll, type DayListHandle } from "@/hooks/use-list-scroll";
import { useSteadyRows } from "@/hooks/use-steady-rows";
import { useIsRunningList } from "@/hooks/use-tonight";
import { useVisitState } from "@/hooks/use-visit-state";
import { ListRuler, rowsIn } from "@/utils/list-ruler";
import { EmptyDay } from "./EmptyDay";
import { ListLine } from "./ListLine";

const FIRST_SCREENFUL = 5;
const SHORT_HEADER = 200;

const Ruler = createContext<ListRuler | null>(null);

function Cell({ cellKey, children }: CellRendererProps<ListEntry>): ReactNode {
  const ruler = use(Ruler);
  return (
    <View
      testID="list-cell"
      onLayout={({ nativeEvent }) => ruler?.measure(cellKey, nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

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
  const list = useRef<FlatList<ListEntry>>(null);
  const [ruler] = useState(() => new ListRuler());
  const [frame, setFrame] = useState({ ...ruler.frame });
  // The measured header is that of the day before, and only tonight's is sure to be no shorter.
  const headerHeight = useIsRunningList(date) ? frame.header : Math.min(frame.header, SHORT_HEADER);
  const rowsInView = frame.view > 0 ? rowsIn(frame.view - headerHeight) : FIRST_SCREENFUL;
  const [isUnfolded, setUnfolded] = useVisitState(visit, false);
  const all = useListEntries({ date, filter, isUnfolded }, isOutOfSight);
  const entries = useRowsInViewFirst(all, `${visit} ${isOutOfSight}`, rowsInView);
  const firstScreenful = lengthOfRows(entries, Math.max(FIRST_SCREENFUL, rowsInView));
  const keys = ruler.keysOf(entries);
  useListScroll({ list, ruler, entries, visit, handle: ref });
  const steady = useSteadyRows(list, entries);

  const measure = (part: "header" | "view") => (event: LayoutChangeEvent) => {
    ruler.measureFrame(part, event.nativeEvent.layout.height);
    setFrame({ ...ruler.frame });
  };
  const toggleFold = (): void => setUnfolded(!isUnfolded);

  return (
    <Ruler value={ruler}>
      <FlatList
        ref={list}
        testID="day-list"
        data={entries}
        keyExtractor={(entry) => keys.get(entry) ?? entry}
        getItemLayout={(_, index) => ruler.layoutOf(index)}
        CellRendererComponent={Cell}
        renderItem={({ item, index }) => (
          <Box
            className={clsx(
              "overflow-hidden border-x border-b border-divider bg-panel",
              index >= firstScreenful &&
                "web:[contain-intrinsic-height:auto_82px] web:[content-visibility:auto]",
              index === 0 && "rounded-t-panel border-t",
              index === entries.length - 1 && "rounded-b-panel"
            )}
          >
            <ListLine entry={item} {...{ isUnfolded, toggleFold, onShowAll }} />
          </Box>
        )}
        initialNumToRender={Math.max(FIRST_SCREENFUL, firstScreenful)}
        maxToRenderPerBatch={5}
        windowSize={5}
        onLayout={measure("view")}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          ruler.scrolledTo(contentOffset.y);
          onScroll?.(contentOffset.y);
        }}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        contentContainerClassName="px-3 pb-3"
        ListHeaderComponent={<View onLayout={measure("header")}>{header}</View>}
        ListEmptyComponent={isOutOfSight ? null : <EmptyDay date={date} hint={emptyHint} />}
        ListFooterComponent={<>{footer}</>}
        {...steady}
      />
    </Ruler>
  );
}
