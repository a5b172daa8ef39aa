import type { ReactNode } from "react";
import { choosePreferences } from "@/actions/preferences";
import { AppButton } from "@/components/common/AppButton";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Callout } from "@/components/common/Callout";
import { useTranslator } from "@/hooks/use-translator";
import { shiftService } from "@/services/shift-service";
import { guardAgainstDoubleTap } from "@/services/tap-guard";
import { usePreferences } from "@/stores/preferences";
import { usePushToken } from "@/stores/push-token";

function answer(worksShifts: boolean): void {
  guardAgainstDoubleTap();
  choosePreferences({ worksShifts });
}

/** Asks once, on a phone that can keep its connection with the screen off. */
export function ShiftOffer(): ReactNode {
  const t = useTranslator();
  const isUnanswered = usePreferences(({ worksShifts }) => worksShifts === undefined);
  const mayNotify = usePushToken(({ token }) => Boolean(token));
  if (!shiftService || !isUnanswered || !mayNotify) return null;
  return (
    <Callout tone="accent" icon="notifications-outline" text={t("shiftOffer")}>
      <ButtonGroup>
        <AppButton label={t("declineShift")} onPress={() => answer(false)} />
        <AppButton weight="filled" label={t("acceptShift")} onPress={() => answer(true)} />
      </ButtonGroup>
    </Callout>
  );
}
