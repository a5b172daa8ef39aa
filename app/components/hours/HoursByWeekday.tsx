import { useState, type ReactNode } from "react";
import { datesIn, weekOf } from "@domain/days";
import { closesAfterOpening } from "@domain/hours";
import type { Venue } from "@domain/schemas/records";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Chip } from "@/components/common/Chip";
import { Confirmation } from "@/components/common/Confirmation";
import { Box } from "@/components/common/Elements";
import { Labelled } from "@/components/common/Labelled";
import { Panel } from "@/components/common/Panel";
import { Toggle } from "@/components/common/Toggle";
import { VenueEditSheet, type VenueSaving } from "@/components/tables/VenueEditSheet";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import { EVENING_HOURS, HoursFields, hoursText } from "./HoursFields";
import { HoursLine } from "./HoursLine";
import { SaveOrDelete } from "./SaveOrDelete";

/** Any week, for the names of its days. */
const WEEK = datesIn(weekOf("2000-01-03"));
const WEEKDAYS = WEEK.map((_, weekday) => weekday);

interface WeekdayFormProps extends VenueSaving {
  week: Venue["hoursByWeekday"];
  weekdays: number[];
}

function WeekdayForm({ week, weekdays, save, ...saving }: WeekdayFormProps): ReactNode {
  const t = useTranslator();
  const stored = week ? week[weekdays[0]!] : EVENING_HOURS;
  const [hours, setHours] = useState(stored ?? week?.find(Boolean) ?? EVENING_HOURS);
  const [isOpen, setOpen] = useState(stored !== null);
  const [chosen, setChosen] = useState(weekdays);
  const toggle = (weekday: number): void =>
    setChosen(WEEKDAYS.filter((day) => chosen.includes(day) !== (day === weekday)));
  const hoursByWeekday = WEEKDAYS.map((day) =>
    chosen.includes(day) ? (isOpen ? hours : null) : (week?.[day] ?? null)
  );
  return (
    <>
      {week && <Toggle label={t("hoursIsOpen")} isOn={isOpen} onChange={setOpen} />}
      {isOpen && <HoursFields value={hours} onChange={setHours} />}
      <Labelled
        label={t("hoursWeekdays")}
        hint={week ? undefined : t("hoursOthersClosed")}
        problem={chosen.length > 0 ? undefined : t("hoursNoWeekday")}
      >
        <Box className="flex-row flex-wrap gap-x-1">
          {WEEK.map((date, weekday) => (
            <Chip
              key={date}
              label={dateText(t, date, "weekday")}
              isOn={chosen.includes(weekday)}
              onPress={() => toggle(weekday)}
            />
          ))}
        </Box>
      </Labelled>
      <SaveOrDelete
        {...saving}
        isValid={chosen.length > 0 && (!isOpen || closesAfterOpening(hours))}
        onSave={() => save({ hoursByWeekday })}
      />
    </>
  );
}

export function HoursByWeekday({ week }: { week: Venue["hoursByWeekday"] }): ReactNode {
  const t = useTranslator();
  const [weekdays, setWeekdays] = useState<number[] | null>(null);
  const [isUnsetting, setUnsetting] = useState(false);
  return (
    <Panel title={t("hoursWeek")}>
      <AppText size="label" ink="quiet">
        {t("hoursHint")}
      </AppText>
      {week && (
        <Box>
          {WEEK.map((date, weekday) => {
            const hours = week[weekday];
            return (
              <HoursLine
                key={date}
                title={dateText(t, date, "weekday")}
                value={hours ? hoursText(hours) : t("hoursClosed")}
                onPress={() => setWeekdays([weekday])}
              />
            );
          })}
        </Box>
      )}
      {week ? (
        <AppButton weight="bare" label={t("hoursUnset")} onPress={() => setUnsetting(true)} />
      ) : (
        <AppButton weight="filled" label={t("hoursSet")} onPress={() => setWeekdays(WEEKDAYS)} />
      )}
      {weekdays && (
        <VenueEditSheet title={t("hoursTitle")} onClose={() => setWeekdays(null)}>
          {(saving) => <WeekdayForm week={week} weekdays={weekdays} {...saving} />}
        </VenueEditSheet>
      )}
      {isUnsetting && (
        <VenueEditSheet title={t("hoursUnset")} onClose={() => setUnsetting(false)}>
          {({ save, ...saving }) => (
            <Confirmation
              {...saving}
              detail={t("hoursUnsetDetail")}
              label={t("delete")}
              onPress={() => save({ hoursByWeekday: null })}
              onCancel={() => setUnsetting(false)}
            />
          )}
        </VenueEditSheet>
      )}
    </Panel>
  );
}
