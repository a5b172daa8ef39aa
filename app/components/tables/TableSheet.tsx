import { useState, type ReactNode } from "react";
import { TABLES_PER_PARTY } from "@domain/limits";
import { daysOfNight, nightAt } from "@domain/nights";
import { clashesWith, holdsByTable } from "@domain/tables/clashes";
import { hasRoomFor, tableNumbersOf } from "@domain/tables/floor";
import { holdOf, type Party } from "@domain/tables/holds";
import { startOf } from "@domain/tables/stays";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Callout } from "@/components/common/Callout";
import { Sheet } from "@/components/common/Sheet";
import { Toggle } from "@/components/common/Toggle";
import { UnknownDay } from "@/components/occupancy/UnknownDay";
import { useWatchedDays } from "@/hooks/use-day";
import { useNightTables } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { tableWarningText } from "@/i18n/table-text";
import { useClock } from "@/stores/clock";
import { Tile, TileLine } from "./Tile";
import { fitFacts } from "./tile-facts";

const MOST_TILES_TO_A_LINE = 6;

interface TableChooserProps {
  /** It need not be saved, or saved like this. */
  party: Party;
  onChoose: (tableNumbers: number[]) => void;
}

/** One tap gives one table. The tables that stay clear come first, and the others say who has them. */
export function TableChooser({ party, onChoose }: TableChooserProps): ReactNode {
  const t = useTranslator();
  const night = useClock(({ offsets }) => nightAt(startOf(party), offsets));
  useWatchedDays(daysOfNight(night));
  const tables = useNightTables(night);
  const [chosen, setChosen] = useState([...party.tableNumbers]);
  const [isJoining, setJoining] = useState(party.tableNumbers.length > 1);
  if (!tables) return <UnknownDay date={night} />;

  function choose(_: unknown, number: number): void {
    if (!isJoining) onChoose([number]);
    else if (chosen.includes(number)) setChosen(chosen.filter((other) => other !== number));
    else if (chosen.length < TABLES_PER_PARTY) setChosen([...chosen, number].sort((a, b) => a - b));
  }

  const type = party.tableType;
  const byTable = holdsByTable(tables.byType[type].holds);
  const wanted = { ...party, tableNumbers: chosen };
  const hold = holdOf({ ...party, tableNumbers: [] }, tables);
  const tiles = tableNumbersOf(tables.byType[type]).map((number) => ({
    number,
    ...fitFacts(t, tables, { type, number, holds: byTable.get(number) ?? [] }, hold),
  }));
  const warning =
    tableWarningText(t, tables, wanted, clashesWith(tables, wanted)) ??
    (hasRoomFor(tables, party) ? undefined : t("tableNoRoom"));

  const group = (title: string, fits: boolean): ReactNode =>
    tiles.some((tile) => tile.fits === fits) && (
      <>
        <AppText role="heading" aria-level={3} size="label" weight="strong" ink="quiet">
          {title}
        </AppText>
        <TileLine fillers={MOST_TILES_TO_A_LINE}>
          {tiles
            .filter((tile) => tile.fits === fits)
            .map((tile) => (
              <Tile
                key={tile.number}
                {...tile}
                type={type}
                testID={`choose-table-${tile.number}`}
                isChosen={chosen.includes(tile.number)}
                onPress={choose}
              />
            ))}
        </TileLine>
      </>
    );

  return (
    <>
      <Toggle label={t("tableChooseSeveral")} isOn={isJoining} onChange={setJoining} />
      {group(t("tablesClear"), true)}
      {group(t("tablesTaken"), false)}
      {warning && <Callout tone="over" icon="warning" text={warning} />}
      <ButtonGroup>
        <AppButton label={t("tableNone")} onPress={() => onChoose([])} />
        {isJoining && (
          <AppButton weight="filled" label={t("done")} onPress={() => onChoose(chosen)} />
        )}
      </ButtonGroup>
    </>
  );
}

/** Closes itself after a choice. */
export function TableSheet({
  party,
  onChoose,
  onClose,
}: TableChooserProps & { onClose: () => void }): ReactNode {
  const t = useTranslator();
  function choose(tableNumbers: number[]): void {
    onChoose(tableNumbers);
    onClose();
  }
  return (
    <Sheet title={`${t("tableChoose")} · ${t(`type_${party.tableType}`)}`} onClose={onClose}>
      <TableChooser party={party} onChoose={choose} />
    </Sheet>
  );
}
