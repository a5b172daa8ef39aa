import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { shiftDay } from "@domain/days";
import { AppButton } from "@/components/common/AppButton";
import { TopBar } from "@/components/common/TopBar";
import type { DayChoice } from "@/hooks/use-chosen-day";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";

export function DashboardBar({
  date,
  onChoose,
  onToday,
}: DayChoice & { onToday: () => void }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const mayAdd = usePermission("editReservations");
  const offline = useOffline();
  return (
    <TopBar title={dateText(t, date, "weekday")} subtitle={dateText(t, date, "date")}>
      <AppButton testID="go-to-now" weight="bare" label={t("today")} onPress={onToday} />
      <AppButton
        iconOnly
        icon="chevron-back"
        weight="bare"
        label={t("previousWeek")}
        onPress={() => onChoose(shiftDay(date, -7))}
      />
      <AppButton
        iconOnly
        icon="chevron-forward"
        weight="bare"
        label={t("nextWeek")}
        onPress={() => onChoose(shiftDay(date, 7))}
      />
      {mayAdd && (
        <AppButton
          testID="add-reservation"
          iconOnly
          isEager
          icon="add"
          weight="filled"
          label={t("newReservation")}
          disabled={offline}
          onPress={() => navigation.navigate("NewReservation", { date })}
        />
      )}
    </TopBar>
  );
}
