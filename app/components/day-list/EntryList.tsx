import { createContext, use, useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { FlatList, View, type CellRendererProps } from "react-native";
import { lengthOfRows, type ListEntry } from "@domain/day-list";
import { Box } from "@/components/common/Elements";
import type { Scroller } from "@/hooks/use-list-scroll";
import type { EntryKeys, FramePart, ListRuler } from "@/utils/list-ruler";
import { cellLook } from "./ListLine";

/** Keeps the rows in view where they are when something above them changes. */
const STEADY_ROWS = { minIndexForVisible: 0, autoscrollToTopThreshold: 1 };

/** A header that has shrunk is measured only after it shows, with more rows under it. */
export const SPARE_ROWS = 2;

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

export interface EntryListProps {
  entries: ListEntry[];
  keys: EntryKeys;
  ruler: ListRuler;
  visit: number;
  /** How many rows may be in view at its top. */
  firstRows: number;
  header: ReactNode;
  footer: ReactNode;
  empty: ReactNode;
  draw: (entry: ListEntry) => ReactNode;
  onMeasure: (part: FramePart, height: number) => void;
  onScroll: (offset: number) => void;
  ref: Ref<Scroller>;
}

/** Scrolls through a day's entries, and draws only those that are in view or near it. */
export function EntryList({
  entries,
  keys,
  ruler,
  firstRows,
  header,
  footer,
  empty,
  draw,
  onMeasure,
  onScroll,
  ref,
}: EntryListProps): ReactNode {
  const list = useRef<FlatList<ListEntry>>(null);
  useImperativeHandle(
    ref,
    () => ({
      scrollTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }),
    }),
    []
  );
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
          <Box className={cellLook(index, entries.length)}>{draw(item)}</Box>
        )}
        initialNumToRender={Math.max(firstRows, lengthOfRows(entries, firstRows))}
        maxToRenderPerBatch={5}
        windowSize={5}
        onLayout={({ nativeEvent }) => onMeasure("view", nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        maintainVisibleContentPosition={STEADY_ROWS}
        contentContainerClassName="px-3 pb-3"
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => onMeasure("header", nativeEvent.layout.height)}>
            {header}
          </View>
        }
        ListEmptyComponent={<>{empty}</>}
        ListFooterComponent={<>{footer}</>}
      />
    </Ruler>
  );
}
