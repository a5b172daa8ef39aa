import type { ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { ClosedNote } from "@/components/day-list/ClosedNote";
import { NightSheetLink } from "@/components/day-list/NightSheetLink";
import { AsOfLine } from "@/components/occupancy/AsOfLine";
import { UnknownDay } from "@/components/occupancy/UnknownDay";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { useReservations } from "@/stores/reservations";

export function DayHeading({ date }: { date: string }): ReactNode {
  const t = useTranslator();
  const isKnown = useReservations(({ days }) => date in days);
  return (
    <>
      <Box className="flex-row flex-wrap items-center justify-end pl-2.5">
        <AppText
          role="heading"
          aria-level={2}
          weight="strong"
          className="shrink grow basis-[8rem] py-3"
        >
          {dateText(t, date, "full")}
        </AppText>
        <ClosedNote date={date} />
        {isKnown && <NightSheetLink date={date} iconOnly />}
      </Box>
      {isKnown ? <AsOfLine date={date} /> : <UnknownDay date={date} />}
    </>
  );
}
