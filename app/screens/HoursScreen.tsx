import { useRef, type ReactNode } from "react";
import type { ScrollView } from "react-native";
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
  const page = useRef<ScrollView>(null);
  const showTop = (): void => page.current?.scrollTo({ y: 0, animated: false });
  if (!venue) return null;
  const { hoursByWeekday, hoursByDate, closures } = venue;
  const hasAny = hoursByWeekday !== null || hoursByDate.length + closures.length > 0;
  return (
    <ScrollingPage ref={page} title={t("hoursTitle")} onBack={navigation.goBack}>
      {hasAny && <OutsideHours venue={venue} onMore={showTop} />}
      <HoursByWeekday week={hoursByWeekday} />
      <DateHours entries={hoursByDate} />
      <Closures entries={closures} />
    </ScrollingPage>
  );
}
