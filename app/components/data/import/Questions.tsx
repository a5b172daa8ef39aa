import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { nightOf } from "@domain/nights";
import type { ImportQuestion } from "@domain/schemas/data";
import type { Status } from "@domain/vocabulary";
import type { ImportAnswers } from "@/actions/data-files.web";
import { AppButton } from "@/components/common/AppButton";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Panel } from "@/components/common/Panel";
import { Tappable } from "@/components/common/Tappable";
import { useTranslator } from "@/hooks/use-translator";
import { dateText, nightText } from "@/i18n/date-text";
import type { Translator } from "@/i18n/translator";
import { Remark } from "../Remark";

type Choice = ImportQuestion["choices"][number];

function titleOf(t: Translator, { option, word = "" }: ImportQuestion): string {
  if (option === "status") return t("importAsk_status", { word });
  return option === "columns" ? t("importColumns") : t(`importAsk_${option}`);
}

function wordingOf(
  t: Translator,
  { option }: ImportQuestion,
  { value, example = "" }: Choice
): [name: string, detail?: string] {
  if (option === "status") return [t(`status_${value as Status}`)];
  if (option === "charset") return [example || value, value];
  if (option === "dateOrder") {
    return [
      t(value === "dmy" ? "importDayFirst" : "importMonthFirst"),
      dateText(t, example, "full"),
    ];
  }
  if (option !== "afterMidnight") return [example];
  const [date = "", time = ""] = example.split(" ");
  return [nightText(t, nightOf({ date, time })), `${dateText(t, date, "full")}, ${time}`];
}

interface QuestionProps {
  question: ImportQuestion;
  chosen?: string;
  onChoose: (value: string) => void;
}

function Question({ question, chosen, onChoose }: QuestionProps): ReactNode {
  const t = useTranslator();
  const title = titleOf(t, question);
  return (
    <Panel title={title}>
      {question.examples.length > 0 && (
        <Box className="rounded-field bg-well p-2">
          {question.examples.map(({ row, text }) => (
            <Remark key={row}>{`${t("importRow", { row })}: ${text}`}</Remark>
          ))}
        </Box>
      )}
      <Box role="radiogroup" aria-label={title} className="gap-1.5">
        {question.choices.map((choice) => {
          const [name, detail] = wordingOf(t, question, choice);
          const isChosen = choice.value === chosen;
          return (
            <Tappable
              key={choice.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChoose(choice.value)}
              className={clsx(
                "flex-row items-center gap-2.5 rounded-field border px-2.5 py-1.5",
                isChosen ? "border-accent-ink bg-accent-wash" : "border-divider"
              )}
            >
              <AppIcon
                name={isChosen ? "checkmark-circle" : "ellipse-outline"}
                ink={isChosen ? "accent" : "quiet"}
              />
              <Box className="flex-1">
                <AppText weight="strong" numberOfLines={2}>
                  {name}
                </AppText>
                {detail && <Remark>{detail}</Remark>}
              </Box>
            </Tappable>
          );
        })}
      </Box>
    </Panel>
  );
}

export const withMeaning = (
  earlier: ImportAnswers[string],
  word: string,
  meaning: string
): string[] => [...[earlier ?? []].flat(), `${word}:${meaning}`];

interface QuestionsProps {
  questions: ImportQuestion[];
  answers: ImportAnswers;
  isBusy: boolean;
  onAnswer: (answers: ImportAnswers) => void;
}

/** Nothing is chosen beforehand, since a wrong default would go through unread. */
export function Questions({ questions, answers, isBusy, onAnswer }: QuestionsProps): ReactNode {
  const t = useTranslator();
  const [chosen, setChosen] = useState(new Map<ImportQuestion, string>());

  function submit(): void {
    const all = { ...answers };
    for (const question of questions) {
      const { option, word } = question;
      const value = chosen.get(question)!;
      all[option] = word === undefined ? value : withMeaning(all[option], word, value);
    }
    onAnswer(all);
  }

  return (
    <>
      {questions.map((question) => (
        <Question
          key={`${question.option} ${question.word}`}
          question={question}
          chosen={chosen.get(question)}
          onChoose={(value) => setChosen(new Map(chosen).set(question, value))}
        />
      ))}
      <AppButton
        weight="filled"
        label={t("importContinue")}
        isBusy={isBusy}
        disabled={!questions.every((question) => chosen.has(question))}
        onPress={submit}
      />
    </>
  );
}
