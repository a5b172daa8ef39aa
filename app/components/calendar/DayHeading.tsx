import type { ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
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
      <AppText role="heading" aria-level={2} weight="strong" className="px-2.5 pt-1">
        {dateText(t, date, "full")}
      </AppText>
      {isKnown ? <AsOfLine date={date} /> : <UnknownDay date={date} />}
    </>
  );
}
