import { useImperativeHandle, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { nightOfDraft, withPickedDate, withPickedTime } from "@/actions/draft-nights";
import { Box } from "@/components/common/Elements";
import { Labelled } from "@/components/common/Labelled";
import { useDraftChange } from "@/hooks/use-draft";
import { useField } from "@/hooks/use-field";
import { useTranslator } from "@/hooks/use-translator";
import { dayAndNightText } from "@/i18n/draft-text";
import { DayField, QuarterHourField } from "./WhenPickers";

/** The system's pickers, for any date and time that has no chip. */
export function WhenFields({ reveal }: { reveal: (view: View) => void }): ReactNode {
  const t = useTranslator();
  const change = useDraftChange();
  const { attach: attachDate, ...date } = useField("date");
  const { attach: attachTime, ...time } = useField("time");
  const view = useRef<View>(null);
  // The form focuses a wrong field, and focusing a picker would open it over its error.
  const showError = { focus: () => view.current && reveal(view.current) };
  useImperativeHandle(attachDate, () => showError);
  useImperativeHandle(attachTime, () => showError);

  const moment = { date: date.value, time: time.value };
  const pickDate = (picked: string): void => change((draft) => withPickedDate(draft, picked));
  const pickTime = (picked: string): void =>
    change((draft) => withPickedTime(draft, picked, draft.isEdit ? draft.base.date : undefined));
  return (
    <View ref={view} collapsable={false} className="flex-row flex-wrap gap-3">
      <Box className="shrink grow-[2] basis-[10rem]">
        <Labelled
          label={t("date")}
          hint={nightOfDraft(moment) && dayAndNightText(t, moment, "full")}
          problem={date.problem}
        >
          <DayField label={t("date")} {...date} onChange={pickDate} />
        </Labelled>
      </Box>
      <Box className="shrink grow basis-[6rem]">
        <Labelled label={t("time")} problem={time.problem}>
          <QuarterHourField label={t("time")} {...time} onChange={pickTime} />
        </Labelled>
      </Box>
    </View>
  );
}
