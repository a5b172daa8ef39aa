import { useState, type ReactNode } from "react";
import { STAY_MINUTES, TIME_STEP_MINUTES } from "@domain/limits";
import { STAY_FIELD, usualStayOf, type UsualStays } from "@domain/tables/stays";
import type { TableType } from "@domain/vocabulary";
import { AppButton } from "@/components/common/AppButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Chip } from "@/components/common/Chip";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { stayText } from "@/i18n/table-text";
import { VenueEditSheet, type VenueSaving } from "./VenueEditSheet";

const MIDDLING_STAY = 120;
const COMMON_STAYS = [60, 90, MIDDLING_STAY, 150, 180, 240, null];

interface StayChoiceProps extends VenueSaving {
  type: TableType;
  stored: number | null;
}

function StayChoice({ type, stored, save, ...saving }: StayChoiceProps): ReactNode {
  const t = useTranslator();
  const [stay, setStay] = useState(stored);
  const label = t("stayUsual");
  const step = (by: number): void => setStay(stay === null ? MIDDLING_STAY : stay + by);
  return (
    <>
      <AppText ink="quiet">{t("stayUsualHint")}</AppText>
      <Box className="flex-row items-center gap-2">
        <AppButton
          iconOnly
          icon="remove"
          label={t("decrease", { label })}
          disabled={stay === STAY_MINUTES.min}
          onPress={() => step(-TIME_STEP_MINUTES)}
        />
        <AppText role="status" size="heading" weight="heavy" className="flex-1 text-center">
          {stayText(t, stay)}
        </AppText>
        <AppButton
          iconOnly
          icon="add"
          label={t("increase", { label })}
          disabled={stay === STAY_MINUTES.max}
          onPress={() => step(TIME_STEP_MINUTES)}
        />
      </Box>
      <Box className="flex-row flex-wrap gap-x-1.5">
        {COMMON_STAYS.map((common) => (
          <Chip
            key={common}
            label={stayText(t, common)}
            isOn={common === stay}
            onPress={() => setStay(common)}
          />
        ))}
      </Box>
      <AppButton
        weight="filled"
        label={t("save")}
        {...saving}
        onPress={() => save({ [STAY_FIELD[type]]: stay })}
      />
    </>
  );
}

/** A type's usual stay, as it stands under its capacity. */
export function UsualStay({ type, venue }: { type: TableType; venue: UsualStays }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const [isOpen, setOpen] = useState(false);
  const stay = usualStayOf(venue, type);
  const title = t("stayUsualOf", { table: t(`type_${type}`) });
  return (
    <>
      <Tappable
        testID={`usual-stay-${type}`}
        aria-label={`${title}, ${stayText(t, stay)}`}
        disabled={offline}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-1"
      >
        <AppText size="label" ink="quiet" className="flex-1">
          {t("stayUsual")}
        </AppText>
        <AppText size="label" weight="strong" ink={offline ? "quiet" : "accent"} className="shrink">
          {stayText(t, stay)}
        </AppText>
        <AppIcon name="chevron-forward" size="small" />
      </Tappable>
      {isOpen && (
        <VenueEditSheet title={title} onClose={() => setOpen(false)}>
          {(saving) => <StayChoice type={type} stored={stay} {...saving} />}
        </VenueEditSheet>
      )}
    </>
  );
}
