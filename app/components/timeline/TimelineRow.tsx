import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { isDuring, QUARTER_MS, quartersFrom, startOfQuarter } from "@domain/nights";
import { stateOfHold } from "@domain/tables/floor";
import { gapsBetween } from "@domain/tables/lanes";
import { isAboveCapacity } from "@domain/tables/names";
import { overlap, type Period } from "@domain/tables/profile";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { HOLD_TONES } from "@/components/tables/tile-facts";
import type { VenueTables } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { holdPeriodText, holdSentence, typeSummaryText } from "@/i18n/floor-text";
import { partyNameText, periodText, tableText, tableWarningText } from "@/i18n/table-text";
import type { Translator } from "@/i18n/translator";
import { TABLE_ICONS } from "@/theme/symbols";
import { Bar } from "./Bar";
import { Gap } from "./Gap";
import { extentOf, quartersIn, ROW_HEIGHT, type Row } from "./rows";

interface RowProps {
  tables: VenueTables;
  row: Row;
}

interface TrackProps extends RowProps {
  shown: Period;
  /** The instant at the left edge of what is in view. */
  leftEdge: number;
  /** Leaves out the bars outside it. */
  drawn: Period;
  quarterWidth: number;
  /** A gap looks like the empty row, so it can follow the first drawing. */
  hasGaps: boolean;
  onOpen: (id: string) => void;
}

const ROW = { height: ROW_HEIGHT };

const labelOf = (t: Translator, { venue }: VenueTables, { type, number }: Row): string =>
  number === undefined ? t("timelineUnassigned") : tableText(t, venue, type, number);

const isGone = ({ venue }: VenueTables, { type, number }: Row): boolean =>
  number !== undefined && isAboveCapacity(venue, type, number);

/** Stays in place beside its track. A screen reader hears the same from each bar and gap. */
export function RowLabel({ tables, row }: RowProps): ReactNode {
  const t = useTranslator();
  const isHeading = row.kind === "heading";
  return (
    <Box
      aria-hidden
      style={ROW}
      className={clsx(
        "justify-center border-t border-divider px-1.5",
        isHeading && "items-center bg-quiet-wash"
      )}
    >
      {isHeading ? (
        <AppIcon name={TABLE_ICONS[row.type]} ink="accent" />
      ) : (
        <AppText
          size="gridLabel"
          weight={row.kind === "table" ? "strong" : "regular"}
          ink={isGone(tables, row) ? "over" : row.kind === "table" ? "plain" : "quiet"}
          numberOfLines={2}
        >
          {labelOf(t, tables, row)}
        </AppText>
      )}
    </Box>
  );
}

export function RowTrack({
  tables,
  row,
  shown,
  leftEdge,
  drawn,
  quarterWidth,
  hasGaps,
  onOpen,
}: TrackProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const { night, now } = tables;
  const hiddenWidthOf = (from: number): number =>
    Math.max(0, quartersIn({ from, until: leftEdge }) * quarterWidth);

  if (row.kind === "heading") {
    return (
      <Box style={ROW} className="relative justify-center border-t border-divider bg-quiet-wash">
        <Box style={{ marginLeft: hiddenWidthOf(shown.from) }} className="pl-1.5">
          <AppText role="heading" aria-level={2} size="gridLabel" weight="heavy">
            {t(`table_${row.type}`)}
          </AppText>
          {isDuring(night, now) && (
            <AppText size="gridLabel" ink="quiet" numberOfLines={1}>
              {typeSummaryText(t, tables, row.type)}
            </AppText>
          )}
        </Box>
      </Box>
    );
  }

  function book(gap: Period, share: number): void {
    const tapped = Math.min(gap.from + share * (gap.until - gap.from), gap.until - QUARTER_MS);
    const [quarter] = quartersFrom(night, Math.max(gap.from, tapped));
    navigation.navigate("NewReservation", {
      date: quarter?.date,
      time: quarter?.time,
      tableType: row.type,
      ...(row.number !== undefined && { tableNumber: String(row.number) }),
    });
  }

  const table = `${t(`type_${row.type}`)}, ${labelOf(t, tables, row)}`;
  const ahead = { ...shown, from: Math.max(shown.from, startOfQuarter(now)) };
  const gaps = (
    hasGaps && row.taken && !isGone(tables, row) ? gapsBetween(row.taken, ahead) : []
  ).map((gap) => ({
    from: gap.from,
    element: (
      <Gap
        key={gap.until}
        label={t("timelineGap", { table, period: periodText(t, night, gap.from, gap.until) })}
        {...extentOf(gap, shown)}
        onPress={(share) => book(gap, share)}
      />
    ),
  }));
  const bars = row.holds
    .filter((hold) => overlap(hold, drawn))
    .map((hold) => {
      const { party } = hold;
      const warning = tableWarningText(t, tables, party, tables.clashes.get(party.id));
      const inset = hold.until > leftEdge ? hiddenWidthOf(hold.from) : 0;
      return {
        from: hold.from,
        element: (
          <Bar
            key={party.id}
            id={party.id}
            name={partyNameText(t, party)}
            period={holdPeriodText(t, tables, hold)}
            people={t("people", { count: party.partySize })}
            spoken={[table, holdSentence(t, tables, hold), warning].filter(Boolean).join(", ")}
            tone={HOLD_TONES[stateOfHold(hold, now)]}
            hasWarning={warning !== undefined}
            inset={inset}
            room={quartersIn(hold) * quarterWidth - inset}
            {...extentOf(hold, shown)}
            onOpen={onOpen}
          />
        ),
      };
    });
  return (
    <Box style={ROW} className="relative border-t border-divider">
      {[...bars, ...gaps].sort((a, b) => a.from - b.from).map(({ element }) => element)}
    </Box>
  );
}
