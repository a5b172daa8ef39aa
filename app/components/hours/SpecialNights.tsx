import { useState, type ReactNode } from "react";
import type { DayRange } from "@domain/days";
import { closesAfterOpening, type DatedHours } from "@domain/hours";
import { SPECIAL_NIGHTS } from "@domain/limits";
import { isCalendarDate } from "@domain/schemas/fields";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Panel } from "@/components/common/Panel";
import { VenueEditSheet, type VenueSaving } from "@/components/tables/VenueEditSheet";
import { useRunningNight } from "@/hooks/use-night-tables";
import { useTranslator } from "@/hooks/use-translator";
import { dateText } from "@/i18n/date-text";
import type { Translator } from "@/i18n/translator";
import { HoursDateField, EVENING_HOURS, HoursFields, hoursText } from "./HoursFields";
import { HoursLine } from "./HoursLine";
import { SaveOrDelete } from "./SaveOrDelete";

interface EntryFormProps<Entry> extends VenueSaving {
  entries: Entry[];
  /** Missing for a new one. */
  entry?: Entry;
  tonight: string;
}

/** The latest stay, so that years of past ones never fill the list. */
const latestOf = <Entry,>(entries: Entry[], dateOf: (entry: Entry) => string): Entry[] =>
  entries.sort((a, b) => dateOf(a).localeCompare(dateOf(b))).slice(-SPECIAL_NIGHTS);

function dateProblem(t: Translator, date: string, tonight: string): string | undefined {
  if (!isCalendarDate(date)) return t("problem_required");
  return date < tonight ? t("problem_past_date") : undefined;
}

function DateForm({
  entries,
  entry,
  tonight,
  save,
  ...saving
}: EntryFormProps<DatedHours>): ReactNode {
  const t = useTranslator();
  const [date, setDate] = useState(entry?.date ?? tonight);
  const [hours, setHours] = useState(entry ?? EVENING_HOURS);
  const problem = dateProblem(t, date, tonight);
  const others = entries.filter((other) => other.date !== entry?.date);
  const changed = [...others.filter((other) => other.date !== date), { ...hours, date }];
  return (
    <>
      <HoursDateField label={t("date")} value={date} onChange={setDate} problem={problem} />
      <HoursFields value={hours} onChange={setHours} />
      <SaveOrDelete
        {...saving}
        isValid={!problem && closesAfterOpening(hours)}
        onSave={() => save({ hoursByDate: latestOf(changed, (night) => night.date) })}
        onDelete={entry && (() => save({ hoursByDate: others }))}
      />
    </>
  );
}

function ClosureForm({
  entries,
  entry,
  tonight,
  save,
  ...saving
}: EntryFormProps<DayRange>): ReactNode {
  const t = useTranslator();
  const [{ from, to }, setRange] = useState(entry ?? { from: tonight, to: tonight });
  const fromProblem = isCalendarDate(from) ? undefined : t("problem_required");
  const toProblem =
    dateProblem(t, to, tonight) ?? (to < from ? t("hoursLastBeforeFirst") : undefined);
  const others = entries.filter((other) => other.from !== entry?.from || other.to !== entry.to);
  return (
    <>
      <HoursDateField
        label={t("hoursFirstDay")}
        value={from}
        onChange={(date) => setRange({ from: date, to: date > to ? date : to })}
        problem={fromProblem}
      />
      <HoursDateField
        label={t("hoursLastDay")}
        value={to}
        onChange={(date) => setRange({ from, to: date })}
        problem={toProblem}
      />
      <SaveOrDelete
        {...saving}
        isValid={!fromProblem && !toProblem}
        onSave={() =>
          save({ closures: latestOf([...others, { from, to }], (range) => range.from) })
        }
        onDelete={entry && (() => save({ closures: others }))}
      />
    </>
  );
}

interface EntryPanelProps<Entry> {
  title: string;
  hint: string;
  addLabel: string;
  entries: Entry[];
  lastNightOf: (entry: Entry) => string;
  lineOf: (entry: Entry) => { title: string; value?: string };
  Form: (props: EntryFormProps<Entry>) => ReactNode;
}

function EntryPanel<Entry>({
  title,
  hint,
  addLabel,
  entries,
  lastNightOf,
  lineOf,
  Form,
}: EntryPanelProps<Entry>): ReactNode {
  const tonight = useRunningNight();
  const [edited, setEdited] = useState<{ entry?: Entry } | null>(null);
  const coming = entries.filter((entry) => lastNightOf(entry) >= tonight);
  return (
    <Panel title={title}>
      <AppText size="label" ink="quiet">
        {hint}
      </AppText>
      {coming.length > 0 && (
        <Box>
          {coming.map((entry, index) => (
            <HoursLine key={index} {...lineOf(entry)} onPress={() => setEdited({ entry })} />
          ))}
        </Box>
      )}
      <AppButton icon="add" label={addLabel} onPress={() => setEdited({})} />
      {edited && (
        <VenueEditSheet title={edited.entry ? title : addLabel} onClose={() => setEdited(null)}>
          {(saving) => <Form entries={entries} tonight={tonight} {...edited} {...saving} />}
        </VenueEditSheet>
      )}
    </Panel>
  );
}

export function DateHours({ entries }: { entries: DatedHours[] }): ReactNode {
  const t = useTranslator();
  return (
    <EntryPanel
      title={t("hoursDates")}
      hint={t("hoursDatesHint")}
      addLabel={t("hoursAddDate")}
      entries={entries}
      lastNightOf={({ date }) => date}
      lineOf={(night) => ({ title: dateText(t, night.date, "date"), value: hoursText(night) })}
      Form={DateForm}
    />
  );
}

export function Closures({ entries }: { entries: DayRange[] }): ReactNode {
  const t = useTranslator();
  const rangeText = ({ from, to }: DayRange): string =>
    (from === to ? [from] : [from, to]).map((date) => dateText(t, date, "date")).join(" – ");
  return (
    <EntryPanel
      title={t("hoursClosures")}
      hint={t("hoursClosuresHint")}
      addLabel={t("hoursAddClosure")}
      entries={entries}
      lastNightOf={({ to }) => to}
      lineOf={(range) => ({ title: rangeText(range) })}
      Form={ClosureForm}
    />
  );
}
