import { clsx } from "clsx";
import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import {
  FlatList,
  View,
  type ListRenderItemInfo,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import type { DayChoice } from "@/hooks/use-chosen-day";
import { NOW_ENTRY, useListEntries } from "@/hooks/use-list-entries";
import { EmptyDay } from "./EmptyDay";
import { ListRuler } from "./ListRuler";
import { AfterMidnightLink, EveningBeforeLink } from "./MidnightLinks";
import { NowLine } from "./NowLine";
import { ReservationRow } from "./ReservationRow";
import { RowKeys } from "./RowKeys";

// The first jump aims by guessed heights. The later ones correct it once the rows are measured.
const AIM_AFTER_MS = [0, 150, 400];
const NOW_LINE_POSITION = 0.35;
const FIRST_SCREENFUL = 5;

export interface DayListHandle {
  showTop(): void;
  showNow(): void;
}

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
  const [ruler] = useState(() => new ListRuler());
  const [rowKeys] = useState(() => new RowKeys());
  const aims = useRef<ReturnType<typeof setTimeout>[]>([]);

  const stopAiming = (): void => aims.current.splice(0).forEach(clearTimeout);
  const isScrolled = useRef(false);
  function noteScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    isScrolled.current = nativeEvent.contentOffset.y > 0;
    onScroll?.(nativeEvent.contentOffset.y);
  }
  // In a browser even a scroll that moves nothing lays the page out again.
  function showTop(): void {
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  useEffect(() => stopAiming, []);
  useLayoutEffect(showTop, [date]);
  useImperativeHandle(ref, () => ({
    showTop,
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
        index >= FIRST_SCREENFUL &&
          "web:[contain-intrinsic-height:auto_76px] web:[content-visibility:auto]",
        index === 0 && "rounded-t-panel border-t",
        index === entries.length - 1 && "rounded-b-panel"
      )}
    >
      {item === NOW_ENTRY ? <NowLine /> : <ReservationRow id={item} />}
    </View>
  );

  return (
    <FlatList
      ref={list}
      testID="day-list"
      data={entries}
      keyExtractor={(entry) => (entry === NOW_ENTRY ? entry : rowKeys.keyOf(date, entry))}
      renderItem={renderEntry}
      getItemLayout={(_, index) => ruler.layoutOf(entries, index)}
      initialNumToRender={FIRST_SCREENFUL}
      maxToRenderPerBatch={5}
      windowSize={5}
      onScroll={noteScroll}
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
