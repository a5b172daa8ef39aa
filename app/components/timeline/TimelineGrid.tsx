import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { isDuring, QUARTER_MS, startOfQuarter } from "@domain/nights";
import { allHolds } from "@domain/tables/holds";
import type { Period } from "@domain/tables/profile";
import { Box } from "@/components/common/Elements";
import { useBoardHeight } from "@/hooks/use-board-height";
import { useIsFirstDraw } from "@/hooks/use-first-draw";
import type { VenueTables } from "@/hooks/use-night-tables";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { WIDE_FROM } from "@/theme/tokens";
import { quartersIn, ROW_HEIGHT, rowsOf } from "./rows";
import { HourLabels, NowMark, QuarterLines } from "./Ruling";
import { RowLabel, RowTrack } from "./TimelineRow";

/** The least width of a quarter hour. On a phone, half an hour is a touch target. */
const QUARTER_WIDTH = { phone: 22, wide: 17 };
const SPARE_ROWS = 4;
const QUARTERS_BEFORE = 2;
const EVENING = "18:00";
/** The labels and the margins. */
const BESIDE_TRACKS = 106;
const LABELS = "w-[80px] shrink-0 border-r border-divider";
const SCROLLER = { horizontal: true, contentContainerClassName: "grow" };

const isWithin = (at: number, { from, until }: Period): boolean => at >= from && at < until;

/** The timeline opens a little before now, or else before the first party or the evening. */
function openingMoment(tables: VenueTables): number {
  const { night, now } = tables;
  const starts = allHolds(tables).map(({ start }) => start);
  const evening = night.quarters.find(({ time }) => time === EVENING)!.at;
  const first = starts.length > 0 ? Math.min(...starts) : evening;
  return startOfQuarter(isDuring(night, now) ? Math.max(now, first) : first);
}

interface TimelineGridProps {
  tables: VenueTables;
  shown: Period;
  onOpen: (id: string) => void;
}

export function TimelineGrid({ tables, shown, onOpen }: TimelineGridProps): ReactNode {
  const t = useTranslator();
  const { width } = useWindowDimensions();
  const height = useBoardHeight("timeline");
  const isFirstDraw = useIsFirstDraw();
  const offline = useOffline();
  const mayBook = usePermission("editReservations") && !offline;
  const quarterWidth = QUARTER_WIDTH[width >= WIDE_FROM ? "wide" : "phone"];
  const axis = useRef<ScrollView>(null);
  const tracks = useRef<ScrollView>(null);
  const isLaidOut = useRef(false);
  const [opening] = useState(() => {
    const passed = quartersIn({ from: shown.from, until: openingMoment(tables) });
    return { x: Math.max(0, passed - QUARTERS_BEFORE) * quarterWidth, animated: false };
  });
  const [scrolledQuarters, setScrolledQuarters] = useState(opening.x / quarterWidth);
  const [viewWidth, setViewWidth] = useState(width - BESIDE_TRACKS);
  const [topRow, setTopRow] = useState(0);

  useLayoutEffect(() => {
    for (const view of [tracks, axis]) view.current?.scrollTo(opening);
  }, [opening]);

  // A browser can scroll before it first paints, and a phone only once the content has its size.
  function openOnce(): void {
    if (!isLaidOut.current) tracks.current?.scrollTo(opening);
    isLaidOut.current = true;
  }

  function followSideways(x: number): void {
    axis.current?.scrollTo({ x, animated: false });
    setScrolledQuarters(Math.max(0, Math.ceil(x / quarterWidth)));
  }

  const rows = rowsOf(tables);
  const first = Math.max(0, topRow - SPARE_ROWS);
  const spare = isFirstDraw ? 0 : 2 * SPARE_ROWS;
  const inView = rows.slice(first, topRow + Math.ceil(height / ROW_HEIGHT) + spare);
  const minWidth = quartersIn(shown) * quarterWidth;
  // Near the end of the night, and in a window that holds all of it, it can't scroll as far as it opens.
  const furthest = Math.max(0, Math.ceil((minWidth - viewWidth) / quarterWidth));
  const leftEdge = shown.from + Math.min(scrolledQuarters, furthest) * QUARTER_MS;
  const inSight = {
    from: leftEdge - (scrolledQuarters < furthest ? 0 : QUARTER_MS),
    until: leftEdge + (viewWidth / quarterWidth) * QUARTER_MS,
  };
  const drawn = isFirstDraw ? inSight : shown;
  const quarters = tables.night.quarters.filter(
    ({ at }) => isWithin(at, shown) && isWithin(at, drawn)
  );
  const column = { height: rows.length * ROW_HEIGHT, paddingTop: first * ROW_HEIGHT };

  return (
    <Box
      testID="timeline"
      className="mx-3 mb-2 shrink overflow-hidden rounded-panel border border-divider bg-panel"
    >
      <Box aria-hidden className="h-8 flex-row">
        <Box className={LABELS} />
        <ScrollView
          ref={axis}
          {...SCROLLER}
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
        >
          <Box className="relative grow" style={{ minWidth }}>
            {/* "7:00" of a 17:00 that is partly scrolled away would be another time. */}
            <HourLabels quarters={quarters.filter(({ at }) => at >= leftEdge)} shown={shown} />
          </Box>
        </ScrollView>
      </Box>
      <ScrollView
        testID="timeline-rows"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setTopRow(SPARE_ROWS * Math.round(contentOffset.y / ROW_HEIGHT / SPARE_ROWS))
        }
        contentContainerClassName="flex-row"
      >
        <Box className={LABELS} style={column}>
          {inView.map((row) => (
            <RowLabel key={row.key} tables={tables} row={row} />
          ))}
        </Box>
        <ScrollView
          ref={tracks}
          {...SCROLLER}
          role="group"
          aria-label={t("timelineScroll")}
          tabIndex={0}
          bounces={false}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setViewWidth(layout.width)}
          onContentSizeChange={openOnce}
          scrollEventThrottle={1}
          onScroll={({ nativeEvent }) => followSideways(nativeEvent.contentOffset.x)}
        >
          <Box className="relative grow" style={{ ...column, minWidth }}>
            <QuarterLines quarters={quarters} shown={shown} />
            {inView.map((row) => (
              <RowTrack
                key={row.key}
                tables={tables}
                row={row}
                shown={shown}
                leftEdge={leftEdge}
                drawn={drawn}
                quarterWidth={quarterWidth}
                hasGaps={mayBook && !isFirstDraw}
                onOpen={onOpen}
              />
            ))}
            <NowMark now={tables.now} shown={shown} />
          </Box>
        </ScrollView>
      </ScrollView>
    </Box>
  );
}
