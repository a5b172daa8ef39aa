import type { ReactNode } from "react";
import type { Reservation, Venue } from "@domain/schemas/records";
import { stayEndTime } from "@domain/tables/stays";
import { AppText } from "@/components/common/AppText";
import { ClockTime } from "@/components/common/ClockTime";
import { Box } from "@/components/common/Elements";
import { Labelled } from "@/components/common/Labelled";
import { Panel } from "@/components/common/Panel";
import { ReservationChip } from "@/components/day-list/StatusChip";
import { useTranslator } from "@/hooks/use-translator";
import { dayAndNightText } from "@/i18n/draft-text";
import { readablePhone } from "@/i18n/phone-text";
import { partyNameText } from "@/i18n/table-text";
import { useClock } from "@/stores/clock";

interface ReservationFactsProps {
  venue: Venue;
  reservation: Reservation;
}

export function ReservationFacts({ venue, reservation }: ReservationFactsProps): ReactNode {
  const t = useTranslator();
  const end = useClock(({ offsets }) => stayEndTime(reservation, venue, offsets));
  const facts = [
    { label: t("date"), text: dayAndNightText(t, reservation, "full") },
    { label: t("tableType"), text: t(`table_${reservation.tableType}`), isShort: true },
    { label: t("partySize"), text: String(reservation.partySize), isShort: true },
    { label: t("phone"), text: readablePhone(reservation.phone) },
    { label: t("note"), text: reservation.note },
  ];
  return (
    <Panel>
      <Box className="flex-row flex-wrap items-center justify-between gap-2">
        <Box className="shrink flex-row flex-wrap items-baseline gap-x-2">
          <ClockTime time={reservation.time} size="title" weight="heavy" ink="accent" />
          {end !== null && (
            <AppText figure weight="strong" ink="quiet">
              {t("untilTime", { time: end })}
            </AppText>
          )}
        </Box>
        <ReservationChip reservation={reservation} />
      </Box>
      <AppText selectable size="heading" weight="heavy">
        {partyNameText(t, reservation)}
      </AppText>
      <Box className="flex-row flex-wrap gap-3">
        {facts
          .filter(({ text }) => text)
          .map(({ label, text, isShort }) => (
            <Box key={label} className={isShort ? "shrink grow basis-[7rem]" : "w-full"}>
              <Labelled label={label}>
                <AppText selectable>{text}</AppText>
              </Labelled>
            </Box>
          ))}
      </Box>
    </Panel>
  );
}
