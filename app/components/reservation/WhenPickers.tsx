import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Keyboard, Platform } from "react-native";
import { TIME_STEP_MINUTES } from "@domain/limits";
import { instantOf, wallClockAt } from "@domain/venue-time";
import { AppButton } from "@/components/common/AppButton";
import { ClockTime } from "@/components/common/ClockTime";
import { fieldLook } from "@/components/common/TextField";
import { Sheet } from "@/components/common/Sheet";
import { Tappable } from "@/components/common/Tappable";
import { AppText } from "@/components/common/AppText";
import type { BoundField } from "@/hooks/use-field";
import { useScheme } from "@/hooks/use-scheme";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";

export interface WhenPickerProps extends BoundField<string> {
  label: string;
}

const ANY_MOMENT = { date: "2000-01-01", time: "12:00" };
const NO_OFFSETS: [] = [];

// The system's picker runs in UTC, which has no skipped hour, so the device's zone changes nothing.
function SystemPicker({
  mode,
  label,
  value,
  onChange,
  problem,
  disabled,
  children,
}: WhenPickerProps & PropsWithChildren<{ mode: "date" | "time" }>): ReactNode {
  const t = useTranslator();
  const scheme = useScheme();
  const [isOpen, setOpen] = useState(false);
  const picker = {
    mode,
    value: new Date(instantOf({ ...ANY_MOMENT, [mode]: value }, NO_OFFSETS)),
    timeZoneName: "UTC",
    minuteInterval: TIME_STEP_MINUTES,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(wallClockAt(picked.getTime(), NO_OFFSETS)[mode]),
  } as const;

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return setOpen(true);
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: true,
      firstDayOfWeek: 1,
      display: mode === "time" ? "spinner" : "default",
    });
  }

  return (
    <>
      <Tappable
        aria-label={label}
        accessibilityValue={{ text: mode === "date" ? dateText(t, value, "full") : value }}
        disabled={disabled}
        onPress={open}
        className={`${fieldLook(problem)} justify-center`}
      >
        {children}
      </Tappable>
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker
            {...picker}
            testID="system-picker"
            display={mode === "time" ? "spinner" : "inline"}
            locale={t.language}
            themeVariant={scheme}
            style={{ alignSelf: "center" }}
          />
          <AppButton weight="filled" label={t("done")} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

export function DayField(field: WhenPickerProps): ReactNode {
  const t = useTranslator();
  return (
    <SystemPicker mode="date" {...field}>
      <AppText size="field">{dateText(t, field.value, "short")}</AppText>
    </SystemPicker>
  );
}

export function QuarterHourField(field: WhenPickerProps): ReactNode {
  return (
    <SystemPicker mode="time" {...field}>
      <ClockTime time={field.value} size="field" />
    </SystemPicker>
  );
}
