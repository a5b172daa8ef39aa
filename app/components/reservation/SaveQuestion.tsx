import type { ReactNode } from "react";
import { nightOf } from "@domain/nights";
import { dialableNumber } from "@domain/phone";
import type { Reservation, Venue } from "@domain/schemas/records";
import { countOf } from "@domain/text";
import { disputesOf } from "@/actions/draft-merge";
import { nightChoices, withTimeChip } from "@/actions/draft-nights";
import type { DraftChange } from "@/actions/reservation-draft";
import { AppButton } from "@/components/common/AppButton";
import { LinkLine } from "@/components/common/LinkLine";
import { Sheet } from "@/components/common/Sheet";
import { useDraftChange, useWholeDraft } from "@/hooks/use-draft";
import type { Answers, Question } from "@/hooks/use-reservation-form";
import { useTranslator } from "@/hooks/use-translator";
import { dateText, nightText } from "@/i18n/date-text";
import { DisputeChoice } from "./DisputeChoice";
import { RoundDates } from "./RoundDates";
import { RoundScope } from "./RoundScope";

interface SaveQuestionProps {
  venue: Venue;
  question: Question;
  stored?: Reservation;
  save: (answers?: Answers) => void;
  onClose: () => void;
}

function Choices({ venue, question, stored, save }: SaveQuestionProps): ReactNode {
  const t = useTranslator();
  const draft = useWholeDraft();
  const change = useDraftChange();
  function answer(changed: DraftChange, answers?: Answers): void {
    change(() => changed);
    save(answers);
  }
  switch (question) {
    case "dispute": {
      const subject = stored && disputesOf(draft, stored)[0];
      // The colleague may have taken their change back while the sheet was open.
      if (!subject) return <AppButton weight="filled" label={t("save")} onPress={save} />;
      return <DisputeChoice {...{ venue, subject, draft, stored }} onAnswer={answer} />;
    }
    case "night":
      return nightChoices(draft).map((moment) => (
        <LinkLine
          key={moment.date}
          icon="moon-outline"
          title={nightText(t, nightOf(moment))}
          detail={`${dateText(t, moment.date, "full")}, ${moment.time}`}
          onPress={() => answer(withTimeChip(moment))}
        />
      ));
    case "scope":
      return <RoundScope onChoose={(later) => save({ later })} />;
    case "round":
      return (
        <RoundDates
          first={{ ...draft, phone: dialableNumber(draft.phone) }}
          weeks={countOf(draft.weeks ?? "")}
          leftOut={draft.leftOut}
          onLeaveOut={(leftOut) => change(() => ({ leftOut }))}
          onBook={(leftOut) => answer({ leftOut }, { hasSeenRound: true })}
        />
      );
  }
}

/** One sheet for all that Save has to ask, since iOS can't open one as another closes. */
export function SaveQuestion(props: SaveQuestionProps): ReactNode {
  const t = useTranslator();
  return (
    <Sheet title={t(`question_${props.question}`)} onClose={props.onClose}>
      <Choices {...props} />
    </Sheet>
  );
}
