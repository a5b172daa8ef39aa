import type { ReactNode } from "react";
import type { DayOccupancy, TableLoad } from "@domain/occupancy";
import { TABLE_TYPES } from "@domain/vocabulary";
import { useTranslator } from "@/hooks/use-translator";
import { percentText, roomText, tablesText } from "@/i18n/occupancy-text";

/** The card's figures. Paper has no amber, so overflow stands in words. */
export function PaperFigures({ occupancy }: { occupancy: DayOccupancy }): ReactNode {
  const t = useTranslator();
  const { total, byType, guests } = occupancy;
  const loadOf = (load: TableLoad): ReactNode => (
    <>
      {tablesText(load)}
      {load.over > 0 && <small>{roomText(t, load)}</small>}
    </>
  );
  const figures: [string, ReactNode][] = [
    [t("occupancy"), percentText(t, total)],
    [t("sheetTables"), loadOf(total)],
    [t("sheetGuests"), guests],
    ...TABLE_TYPES.map((type): [string, ReactNode] => [t(`type_${type}`), loadOf(byType[type])]),
  ];
  return (
    <dl>
      {figures.map(([name, value]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
