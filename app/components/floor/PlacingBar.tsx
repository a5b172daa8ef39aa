import type { ReactNode } from "react";
import { hasRoomFor } from "@domain/tables/floor";
import { holdOf } from "@domain/tables/holds";
import type { TableType } from "@domain/vocabulary";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { VenueTables } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { holdPeriodText } from "@/i18n/floor-text";
import { partyNameText } from "@/i18n/table-text";
import type { Placing } from "./placing";

interface PlacingBarProps {
  tables: VenueTables;
  placing: Placing;
  onPlace: (tableNumbers: number[], type: TableType) => void;
  onCancel: () => void;
}

/** Says whom the next tap on a tile is for. */
export function PlacingBar({ tables, placing, onPlace, onCancel }: PlacingBarProps): ReactNode {
  const t = useTranslator();
  const { party } = placing;
  const title = t("floorPickFor", { name: partyNameText(t, party) });
  useAnnouncement(title);
  return (
    <Box
      testID="placing-bar"
      className="mb-1 gap-1 rounded-panel border border-accent-ink bg-panel p-1.5"
    >
      <Box className="flex-row flex-wrap items-center justify-end gap-1">
        <Box role="status" className="shrink grow basis-[5rem] pl-1">
          <AppText size="label" weight="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText size="caption" ink="quiet">
            {t("people", { count: party.partySize })} ·{" "}
            {holdPeriodText(t, tables, holdOf(party, tables))}
          </AppText>
        </Box>
        <Box className="flex-row">
          <AppButton
            weight="bare"
            label={t("tableNone")}
            onPress={() => onPlace([], party.tableType)}
          />
          <AppButton iconOnly icon="close" weight="bare" label={t("cancel")} onPress={onCancel} />
        </Box>
      </Box>
      {!hasRoomFor(tables, party) && <Callout tone="over" icon="warning" text={t("tableNoRoom")} />}
    </Box>
  );
}
