import { clsx } from "clsx";
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { FlatList, View, type ListRenderItemInfo } from "react-native";
import type { DayChoice } from "@/hooks/use-chosen-day";
import { NOW_ENTRY, useListEntries } from "@/hooks/use-list-entries";
import { EmptyDay } from "./EmptyDay";
import { ListRuler } from "./ListRuler";
import { AfterMidnightLink, EveningBeforeLink } from "./MidnightLinks";
import { NowLine } from "./NowLine";
import { ReservationRow } from "./ReservationRow";

// The first jump aims by guessed heights. The later ones correct it once the rows are measured.
const AIM_AFTER_MS = [0, 150, 400];
const NOW_LINE_POSITION = 0.35;

export interface DayListHandle {
  showTop(): void;
  showNow(): void;
}

interface DayListProps extends DayChoice {
  header: ReactNode;
  emptyHint?: string;
  onScroll?: (offset: number) => void;
  ref?: Ref<DayListHandle>;
}

export function DayList({
  date,
  onChoose,
  header,
  emptyHint,
  onScroll,
  ref,
}: DayListProps): ReactNode {
  const entries = useListEntries(date);
  const list = useRef<FlatList<string>>(null);
  const [ruler] = useState(() => new ListRuler());
  const aims = useRef<ReturnType<typeof setTimeout>[]>([]);

  const stopAiming = (): void => aims.current.splice(0).forEach(clearTimeout);
  useEffect(() => stopAiming, []);
  useImperativeHandle(ref, () => ({
    showTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    showNow() {
      const aim = (): void =>
        list.current?.scrollToItem({
          item: NOW_ENTRY,
          viewPosition: NOW_LINE_POSITION,
          animated: false,
        });
      aims.current = AIM_AFTER_MS.map((delay) => setTimeout(aim, delay));
    },
  }));

  const renderEntry = ({ item, index }: ListRenderItemInfo<string>): React.JSX.Element => (
    <View
      onLayout={({ nativeEvent }) => ruler.measure(item, nativeEvent.layout.height)}
      className={clsx(
        "overflow-hidden border-x border-b border-hairline bg-panel",
        index === 0 && "rounded-t-panel border-t",
        index === entries.length - 1 && "rounded-b-panel"
      )}
    >
      {item === NOW_ENTRY ? <NowLine /> : <ReservationRow id={item} />}
    </View>
  );

  return (
    <FlatList
      key={date}
      ref={list}
      testID="day-list"
      data={entries}
      keyExtractor={(entry) => entry}
      renderItem={renderEntry}
      getItemLayout={(_, index) => ruler.layoutOf(entries, index)}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      scrollEventThrottle={32}
      contentContainerClassName="px-3 pb-3"
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => ruler.measureHeader(nativeEvent.layout.height)}>
          {header}
          <EveningBeforeLink date={date} onChoose={onChoose} />
        </View>
      }
      ListEmptyComponent={<EmptyDay date={date} hint={emptyHint} />}
      ListFooterComponent={<AfterMidnightLink date={date} onChoose={onChoose} />}
    />
  );
}
