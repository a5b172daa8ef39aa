import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { marksOf } from "@domain/guest-marks";
import type { GuestWithReservations } from "@domain/schemas/guests";
import { callGuest } from "@/actions/rows";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Panel } from "@/components/common/Panel";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { GUEST_COUNTS } from "@/i18n/guest-text";
import { readablePhone } from "@/i18n/phone-text";
import { MarkIcon } from "./GuestMarks";

export function GuestCard({ guest }: { guest: GuestWithReservations }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const mayBook = usePermission("editReservations");
  const offline = useOffline();
  const marks = marksOf(guest);
  const like = guest.reservations[0]?.id;
  return (
    <Panel>
      <Box className="gap-0.5">
        <AppText role="heading" aria-level={2} size="title" weight="heavy">
          {guest.guestName}
        </AppText>
        <Box className="flex-row flex-wrap items-center gap-x-3">
          <AppText selectable ink="quiet">
            {readablePhone(guest.phone)}
          </AppText>
          {marks.includes("regular") && (
            <Box className="flex-row items-center gap-1">
              <MarkIcon mark="regular" />
              <AppText size="label" weight="strong" ink="accent">
                {t("guestMark_regular")}
              </AppText>
            </Box>
          )}
        </Box>
      </Box>
      <Box className="flex-row flex-wrap gap-1.5">
        {GUEST_COUNTS.map((name) => (
          <Box
            key={name}
            accessible
            className="grow rounded-field border border-divider bg-well p-2"
          >
            <AppText
              figure
              testID={`guest-${name}`}
              size="title"
              weight="heavy"
              ink={name === "noShows" && marks.includes(name) ? "alert" : "plain"}
            >
              {guest[name]}
            </AppText>
            <AppText size="caption" ink="quiet">
              {t(`guestFigure_${name}`)}
            </AppText>
          </Box>
        ))}
      </Box>
      {guest.lastVisit && (
        <AppText size="label" ink="quiet">
          {t("lastVisitOn", { date: dateText(t, guest.lastVisit, "date") })}
        </AppText>
      )}
      <Box className="flex-row flex-wrap gap-2">
        <Box className="grow">
          <AppButton icon="call" label={t("call")} onPress={() => callGuest(guest.phone)} />
        </Box>
        {mayBook && (
          <Box className="max-w-full grow">
            <AppButton
              weight="filled"
              label={t("bookAgain")}
              disabled={offline}
              onPress={() => navigation.navigate("NewReservation", { like })}
            />
          </Box>
        )}
      </Box>
    </Panel>
  );
}
