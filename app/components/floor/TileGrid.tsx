import { useCallback, useEffect, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { FlatList, useWindowDimensions } from "react-native";
import { holdsByTable } from "@domain/tables/clashes";
import { tableNumbersOf } from "@domain/tables/floor";
import { holdOf } from "@domain/tables/holds";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tile, TileLine } from "@/components/tables/Tile";
import { fitFacts, presentFacts, type Table } from "@/components/tables/tile-facts";
import type { VenueTables } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { typeSummaryText } from "@/i18n/floor-text";
import { TABLE_ICONS } from "@/theme/symbols";
import type { Placing } from "./placing";

const TILE_WIDTH = 82;
const MARGINS = 18;
/** What a tablet leaves the tiles, until the list is measured. */
const LIKELY_WIDTH = 540;
const LINE_HEIGHT = 66;

interface Line {
  type: TableType;
  isFirst: boolean;
  tables: Table[];
}

function linesOf(tables: VenueTables, type: TableType, columns: number): Line[] {
  const byTable = holdsByTable(tables.byType[type].holds);
  const all = tableNumbersOf(tables.byType[type]).map((number) => ({
    type,
    number,
    holds: byTable.get(number) ?? [],
  }));
  return Array.from({ length: Math.ceil(all.length / columns) }, (_, line) => ({
    type,
    isFirst: line === 0,
    tables: all.slice(line * columns, (line + 1) * columns),
  }));
}

function TypeHeading({ type, summary }: { type: TableType; summary: string }): ReactNode {
  const t = useTranslator();
  return (
    <Box testID={`floor-${type}`} className="flex-row flex-wrap items-center gap-x-1.5 py-1.5">
      <AppIcon name={TABLE_ICONS[type]} ink="accent" />
      <AppText role="heading" aria-level={2} weight="heavy" className="grow">
        {t(`type_${type}`)}
      </AppText>
      <AppText size="label" weight="strong" ink="quiet" className="shrink">
        {summary}
      </AppText>
    </Box>
  );
}

interface TileGridProps {
  tables: VenueTables;
  placing: Placing | null;
  header: ReactNode;
  /** What the tiles can have in view, known before anything is measured. */
  mostWidth: number;
  mostHeight: number;
  onPress: (type: TableType, number: number) => void;
}

export function TileGrid(props: TileGridProps): ReactNode {
  const { tables, placing, header, mostWidth, mostHeight, onPress } = props;
  const t = useTranslator();
  const { fontScale } = useWindowDimensions();
  const columnsIn = (room: number): number =>
    Math.max(1, Math.floor((room - MARGINS) / TILE_WIDTH / fontScale));
  const [columns, setColumns] = useState(columnsIn(Math.min(mostWidth, LIKELY_WIDTH)));
  const list = useRef<FlatList<Line>>(null);
  const placedId = placing?.party.id;
  const isLimited = placing && !placing.takesAnyType;
  const types = isLimited ? [placing.party.tableType] : TABLE_TYPES;
  const wanted = placing && holdOf(placing.party, tables);

  // The tiles keep one handler, or every change in the room would draw them all again.
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => void (latestOnPress.current = onPress));
  const press = useCallback((type: TableType, n: number) => latestOnPress.current(type, n), []);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [placedId]);

  return (
    <FlatList
      ref={list}
      testID="tiles"
      data={types.flatMap((type) => linesOf(tables, type, columns))}
      keyExtractor={({ type, tables: [first] }) => `${type}-${first?.number}`}
      initialNumToRender={Math.max(1, Math.ceil(mostHeight / LINE_HEIGHT))}
      windowSize={3}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setColumns(columnsIn(layout.width))
      }
      className="flex-1"
      contentContainerClassName="px-3 pb-3"
      ListHeaderComponent={<>{header}</>}
      renderItem={({ item: line }) => (
        <>
          {line.isFirst && (
            <TypeHeading type={line.type} summary={typeSummaryText(t, tables, line.type)} />
          )}
          <TileLine fillers={columns - line.tables.length}>
            {line.tables.map((table) => (
              <Tile
                key={table.number}
                {...(wanted ? fitFacts(t, tables, table, wanted) : presentFacts(t, tables, table))}
                type={table.type}
                number={table.number}
                testID={`table-${table.type}-${table.number}`}
                onPress={press}
              />
            ))}
          </TileLine>
        </>
      )}
    />
  );
}
