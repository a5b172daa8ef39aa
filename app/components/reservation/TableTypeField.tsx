import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { wouldOverbook } from "@domain/occupancy";
import { isCalendarDate } from "@domain/schemas/fields";
import type { Reservation } from "@domain/schemas/records";
import { TABLE_TYPES, type TableType } from "@domain/vocabulary";
import { Callout } from "@/components/common/Callout";
import { Segments } from "@/components/common/Segments";
import { AppText } from "@/components/common/AppText";
import { RoomLeft } from "@/components/occupancy/RoomLeft";
import { useOccupancy, useWatchedDays } from "@/hooks/use-day";
import { useField } from "@/hooks/use-field";
import { useTranslator } from "@/hooks/use-translator";
import { NO_FIGURE, tablesText } from "@/i18n/occupancy-text";
import { useClock } from "@/stores/clock";

export function TableTypeField({ stored }: { stored?: Reservation }): ReactNode {
  const t = useTranslator();
  const { value: tableType, onChange } = useField<TableType>("tableType");
  const date: string = useWatch({ name: "date" });
  const watched = useClock(({ today }) => (isCalendarDate(date) ? date : today));
  useWatchedDays({ from: watched, to: watched });
  const occupancy = useOccupancy(date);

  const roomOf = (type: TableType): ReactNode =>
    occupancy ? (
      <RoomLeft load={occupancy.byType[type]} />
    ) : (
      <AppText size="label" ink="quiet">
        {NO_FIGURE}
      </AppText>
    );
  return (
    <>
      <Segments
        label={t("tableType")}
        options={TABLE_TYPES}
        value={tableType}
        onChange={onChange}
        nameOf={(type) => t(`type_${type}`)}
        detailOf={roomOf}
      />
      {occupancy && wouldOverbook({ date, tableType }, occupancy, stored) && (
        <Callout
          tone="over"
          icon="warning"
          text={t("typeIsFull", {
            table: t(`table_${tableType}`),
            tables: tablesText(occupancy.byType[tableType]),
          })}
        />
      )}
    </>
  );
}
