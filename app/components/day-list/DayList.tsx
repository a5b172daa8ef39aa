import { clsx } from "clsx";
import { useDeferredValue, useRef, useState, type ReactNode, type Ref } from "react";
import { FlatList, View, type ListRenderItemInfo } from "react-native";
import type { DayChoice } from "@/hooks/use-chosen-day";
import { NOW_ENTRY, useListEntries } from "@/hooks/use-list-entries";
import { useListScroll, type DayListHandle } from "@/hooks/use-list-scroll";
import { EmptyDay } from "./EmptyDay";
import { ListRuler } from "./ListRuler";
import { AfterMidnightLink, EveningBeforeLink } from "./MidnightLinks";
import { NowLine } from "./NowLine";
import { LiveRow } from "./ReservationRow";
import { RowKeys } from "./RowKeys";

const FIRST_SCREENFUL = 5;

interface DayListProps extends DayChoice {
  header: ReactNode;
  emptyHint?: string;
  /** Draws the header alone. */
  isOutOfSight?: boolean;
  onScroll?: (offset: number) => void;
  ref?: Ref<DayListHandle>;
}

export function DayList({
  date,
  onChoose,
  header,
  emptyHint,
  isOutOfSight,
  onScroll,
  ref,
}: DayListProps): ReactNode {
  const limit = useDeferredValue(date) === date ? Infinity : FIRST_SCREENFUL;
  const entries = useListEntries(date, isOutOfSight ? 0 : limit);
  const list = useRef<FlatList<string>>(null);
  const noteOffset = useListScroll(list, date, ref);
  const [ruler] = useState(() => new ListRuler());
  const [rowKeys] = useState(() => new RowKeys());
  const keyOf = (entry: string): string =>
    entry === NOW_ENTRY ? entry : rowKeys.keyOf(date, entry);
  // Heights go by key, since a refilled row reports no layout unless its height changes.
  const keys = entries.map(keyOf);

  const renderEntry = ({ item, index }: ListRenderItemInfo<string>): React.JSX.Element => (
    <View
      onLayout={({ nativeEvent }) => ruler.measure(keyOf(item), nativeEvent.layout.height)}
      className={clsx(
        "overflow-hidden border-x border-b border-divider bg-panel",
        index >= FIRST_SCREENFUL &&
          "web:[contain-intrinsic-height:auto_76px] web:[content-visibility:auto]",
        index === 0 && "rounded-t-panel border-t",
        index === entries.length - 1 && "rounded-b-panel"
      )}
    >
      {item === NOW_ENTRY ? <NowLine /> : <LiveRow id={item} />}
    </View>
  );

  return (
    <FlatList
      ref={list}
      testID="day-list"
      data={entries}
      keyExtractor={keyOf}
      renderItem={renderEntry}
      getItemLayout={(_, index) => ruler.layoutOf(keys, index)}
      initialNumToRender={FIRST_SCREENFUL}
      maxToRenderPerBatch={5}
      windowSize={5}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        noteOffset(contentOffset.y);
        onScroll?.(contentOffset.y);
      }}
      scrollEventThrottle={32}
      contentContainerClassName="px-3 pb-3"
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => ruler.measureHeader(nativeEvent.layout.height)}>
          {header}
          {!isOutOfSight && <EveningBeforeLink date={date} onChoose={onChoose} />}
        </View>
      }
      ListEmptyComponent={isOutOfSight ? null : <EmptyDay date={date} hint={emptyHint} />}
      ListFooterComponent={
        isOutOfSight ? null : <AfterMidnightLink date={date} onChoose={onChoose} />
      }
    />
  );
}
