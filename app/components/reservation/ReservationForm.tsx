import { StackActions, useNavigation, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { View, type ScrollView } from "react-native";
import type { Reservation, Venue } from "@domain/schemas/records";
import { announceSaved } from "@/actions/draft-sending";
import type { ReservationDraft } from "@/actions/reservation-draft";
import { keepDraft, type FormPlace } from "@/actions/stored-drafts";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { useIsDeleted } from "@/hooks/use-day";
import { useIsFirstDraw } from "@/hooks/use-first-draw";
import { useOffline } from "@/hooks/use-offline";
import { useOpenedDraft, type OpenedDraft } from "@/hooks/use-opened-draft";
import { useReservationForm } from "@/hooks/use-reservation-form";
import { useTranslator } from "@/hooks/use-translator";
import { useWindowShape } from "@/hooks/use-window-shape";
import { guardAgainstDoubleTap } from "@/services/tap-guard";
import { useSession } from "@/stores/session";
import { showInList } from "@/stores/wanted-row";
import { reportFault } from "@/utils/faults";
import { DeleteReservation } from "./DeleteReservation";
import { ExtraFields } from "./ExtraFields";
import { FormNotes } from "./FormNotes";
import { GuestFields } from "./GuestFields";
import { LeaveGuard } from "./LeaveGuard";
import { PlaceFields } from "./PlaceFields";
import { SaveQuestion } from "./SaveQuestion";

const ROOM_ABOVE_ERROR = 120;

interface ReservationFormProps {
  place: FormPlace;
  /** What the form starts from, unless the device has kept a draft for its page. */
  fresh: (venue: Venue) => ReservationDraft;
  mayHaveLater?: boolean;
}

interface OpenFormProps extends Omit<ReservationFormProps, "fresh">, OpenedDraft {
  venue: Venue;
  onStartOver: () => void;
}

export function OpenForm(props: OpenFormProps): ReactNode {
  const { place, venue, draft, isRestored, mayHaveLater = true, onStartOver } = props;
  const t = useTranslator();
  const navigation = useNavigation();
  const offline = useOffline();
  const isNarrow = useWindowShape() === "narrow";
  const leavesOutExtras = useIsFirstDraw() && isNarrow;
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const hasSaved = useRef(false);
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const wasNew = place.name === "NewReservation";

  function onSaved(saved: Reservation): void {
    if (hasSaved.current) return;
    hasSaved.current = true;
    showInList(saved);
    if (wasNew && saved.date !== place.params?.date) announceSaved(saved);
    setExit(wasNew ? StackActions.popToTop() : StackActions.pop());
  }
  function reveal(view: View): void {
    view.measureLayout(content.current!, (_, y) =>
      page.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE_ERROR) })
    );
  }

  const { form, stored, question, save, stopAsking, isBusy, failure } = useReservationForm({
    initial: draft,
    mayHaveLater,
    onSaved,
  });
  const [id, isEdit] = useWatch({ control: form.control, name: ["id", "isEdit"] });
  const isDeleted = useIsDeleted(id) && isEdit;
  const edited = isEdit ? stored : undefined;

  return (
    <FormProvider {...form}>
      <ScrollingPage
        ref={page}
        title={t(isEdit ? "edit" : "newReservation")}
        onBack={navigation.goBack}
        actions={
          <AppButton
            testID="form-save"
            weight="filled"
            label={t("save")}
            disabled={offline || isDeleted}
            isBusy={isBusy}
            onPress={save}
          />
        }
        pinned={<FormNotes {...{ venue, stored, wasNew, isBusy, failure }} />}
      >
        <View ref={content} collapsable={false} className="gap-3">
          {isRestored && (
            <Callout tone="accent" icon="arrow-undo-outline" text={t("draftRestored")}>
              <AppButton label={t("startOver")} disabled={isBusy} onPress={onStartOver} />
            </Callout>
          )}
          <GuestFields stored={edited} />
          <PlaceFields venue={venue} stored={edited} reveal={reveal} />
          {!leavesOutExtras && <ExtraFields venue={venue} />}
          {isEdit && (
            <DeleteReservation
              id={id}
              name={draft.base.guestName}
              disabled={isBusy || isDeleted}
              onDeleted={() => setExit(StackActions.popToTop())}
            />
          )}
        </View>
      </ScrollingPage>
      {question && !exit && (
        <SaveQuestion {...{ venue, question, stored, save }} onClose={stopAsking} />
      )}
      <LeaveGuard place={place} exit={exit} isBusy={isBusy} />
    </FormProvider>
  );
}

function OpeningForm(
  props: ReservationFormProps & Pick<OpenFormProps, "venue" | "onStartOver">
): ReactNode {
  const opened = useOpenedDraft(props.place, () => props.fresh(props.venue));
  return opened && <OpenForm {...props} {...opened} />;
}

export function ReservationForm(props: ReservationFormProps): ReactNode {
  const venue = useSession((session) => session.venue);
  const [starts, setStarts] = useState(0);
  function startOver(): void {
    keepDraft(props.place, null).catch(reportFault);
    guardAgainstDoubleTap();
    setStarts(starts + 1);
  }
  return venue && <OpeningForm key={starts} {...props} venue={venue} onStartOver={startOver} />;
}
