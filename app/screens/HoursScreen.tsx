import type { ReactNode } from "react";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { OutsideHours } from "@/components/hours/OutsideHours";
import { Closures, DateHours } from "@/components/hours/SpecialNights";
import { HoursByWeekday } from "@/components/hours/HoursByWeekday";
import { useTranslator } from "@/hooks/use-translator";
import type { StackProps } from "@/navigation/routes";
import { useSession } from "@/stores/session";

export function HoursScreen({ navigation }: StackProps<"Hours">): ReactNode {
  const t = useTranslator();
  const venue = useSession((session) => session.venue);
  if (!venue) return null;
  const { hoursByWeekday, hoursByDate, closures } = venue;
  const hasAny = hoursByWeekday !== null || hoursByDate.length + closures.length > 0;
  return (
    <ScrollingPage title={t("hoursTitle")} onBack={navigation.goBack}>
      {hasAny && <OutsideHours venue={venue} />}
      <HoursByWeekday week={hoursByWeekday} />
      <DateHours entries={hoursByDate} />
      <Closures entries={closures} />
    </ScrollingPage>
  );
}
