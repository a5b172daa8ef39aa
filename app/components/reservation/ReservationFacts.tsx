import type { ReactNode } from "react";
import type { Reservation } from "@domain/schemas/records";
import { ClockTime } from "@/components/common/ClockTime";
import { Box } from "@/components/common/Elements";
import { Labelled } from "@/components/common/Labelled";
import { Panel } from "@/components/common/Panel";
import { AppText } from "@/components/common/AppText";
import { StatusChip } from "@/components/day-list/StatusChip";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { readablePhone } from "@/i18n/phone-text";

export function ReservationFacts({ reservation }: { reservation: Reservation }): ReactNode {
  const t = useTranslator();
  const facts = [
    { label: t("date"), text: dateText(t, reservation.date, "full") },
    { label: t("tableType"), text: t(`table_${reservation.tableType}`) },
    { label: t("partySize"), text: String(reservation.partySize) },
    { label: t("phone"), text: readablePhone(reservation.phone) },
    { label: t("note"), text: reservation.note },
  ];
  return (
    <Panel>
      <Box className="flex-row flex-wrap items-center justify-between gap-2">
        <ClockTime time={reservation.time} size="title" weight="heavy" ink="accent" />
        <StatusChip status={reservation.status} />
      </Box>
      <AppText selectable size="heading" weight="heavy">
        {reservation.guestName}
      </AppText>
      {facts
        .filter(({ text }) => text !== null)
        .map(({ label, text }) => (
          <Labelled key={label} label={label}>
            <AppText selectable>{text}</AppText>
          </Labelled>
        ))}
    </Panel>
  );
}
