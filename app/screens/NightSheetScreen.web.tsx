import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { shiftDay } from "@domain/days";
import { daysOfNight, nightOf } from "@domain/nights";
import { isCalendarDate } from "@domain/schemas/fields";
import { AppButton } from "@/components/common/AppButton";
import { Box } from "@/components/common/Elements";
import { TopBar } from "@/components/common/TopBar";
import { Pager } from "@/components/data/Pager";
import { Paper } from "@/components/data/sheet/Paper.web";
import { UnknownDay } from "@/components/occupancy/UnknownDay";
import { useDay, useWatchedDays } from "@/hooks/use-day";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import type { StackProps } from "@/navigation/routes";
import { useClock } from "@/stores/clock";
import { useSession } from "@/stores/session";

/** As wide as A4, so that the screen shows what the printer will. */
const PAGE = "w-full max-w-[800px] self-center";

export function NightSheetScreen({ navigation, route }: StackProps<"NightSheet">): ReactNode {
  const t = useTranslator();
  const tonight = useClock(({ today, time }) => nightOf({ date: today, time }));
  const date = isCalendarDate(route.params.date) ? route.params.date : tonight;
  const venue = useSession((session) => session.venue);
  const day = useDay(date);
  useWatchedDays(daysOfNight(date));
  return (
    <Box className="flex-1">
      <Box className={PAGE}>
        <TopBar title={t("sheetTitle")} onBack={navigation.goBack}>
          <AppButton
            weight="filled"
            icon="print-outline"
            label={t("sheetPrint")}
            disabled={!day}
            onPress={() => window.print()}
          />
        </TopBar>
      </Box>
      <ScrollView contentContainerClassName={`${PAGE} gap-3 px-3 pb-8`}>
        <Pager
          title={dateText(t, date, "short")}
          earlier={t("sheetNightBefore")}
          later={t("sheetNightAfter")}
          onTurn={(step) => navigation.setParams({ date: shiftDay(date, step) })}
        />
        {day && venue ? <Paper date={date} day={day} venue={venue} /> : <UnknownDay date={date} />}
      </ScrollView>
    </Box>
  );
}
