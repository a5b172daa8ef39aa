import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { NOTE_LENGTH } from "@domain/limits";
import { guestEditBody, type Guest } from "@domain/schemas/guests";
import { saveGuestNote } from "@/actions/guests";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Callout } from "@/components/common/Callout";
import { Confirmation } from "@/components/common/Confirmation";
import { FailureNote } from "@/components/common/FailureNote";
import { Panel } from "@/components/common/Panel";
import { SavedMark } from "@/components/common/SavedMark";
import { Sheet } from "@/components/common/Sheet";
import { TextField } from "@/components/common/TextField";
import { useAttempt } from "@/hooks/use-attempt";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useOffline } from "@/hooks/use-offline";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";

function UnsavedQuestion({ isUnsaved }: { isUnsaved: boolean }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const [heldBack, holdBack] = useState<NavigationAction | null>(null);
  usePreventRemove(isUnsaved, ({ data }) => holdBack(data.action));
  if (!heldBack) return null;
  const stay = (): void => holdBack(null);
  const leave = (): void => {
    stay();
    navigation.dispatch(heldBack);
  };
  return (
    <Sheet title={t("discardQuestion")} onClose={stay}>
      <Confirmation
        detail={t("guestNoteUnsaved")}
        label={t("discard")}
        onPress={leave}
        onCancel={stay}
      />
    </Sheet>
  );
}

function NoteEditor({ guest: { id, note } }: { guest: Guest }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const attempt = useAttempt();
  // Until something is typed, the field follows the stored note.
  const [draft, setDraft] = useState<{ text: string; base: string | null }>();
  const text = draft?.text ?? note ?? "";
  const { data } = guestEditBody.safeParse({ note: text });
  const isUnsaved = draft !== undefined && data?.note !== note;
  useDoubleTapGuard(isUnsaved);
  const problem = data ? undefined : t("guestNoteTooLong", { max: NOTE_LENGTH.max });

  const save = (): Promise<unknown> =>
    attempt.run(async () => {
      await saveGuestNote(id, text);
      setDraft((latest) =>
        latest?.text === text ? undefined : latest && { ...latest, base: data?.note ?? null }
      );
    });

  return (
    <Panel title={t("guestMark_note")} aside={<SavedMark {...attempt} />}>
      <TextField
        multiline
        testID="guest-note"
        label={t("guestMark_note")}
        placeholder={t("guestNoteExample")}
        problem={problem}
        value={text}
        readOnly={offline && !isUnsaved}
        onChangeText={(typed) => setDraft({ text: typed, base: isUnsaved ? draft.base : note })}
      />
      <AppText role={problem ? "alert" : undefined} size="label" ink={problem ? "alert" : "quiet"}>
        {problem ?? t("guestNoteHint")}
      </AppText>
      {isUnsaved && draft.base !== note && !attempt.isBusy && (
        <Callout tone="over" icon="warning" text={t("guestNoteChanged", { note: note ?? "" })} />
      )}
      {isUnsaved && <FailureNote failure={attempt.failure} />}
      {isUnsaved && (
        <ButtonGroup>
          <AppButton
            label={t("discard")}
            disabled={attempt.isBusy}
            onPress={() => setDraft(undefined)}
          />
          <AppButton
            weight="filled"
            label={t("saveGuestNote")}
            isBusy={attempt.isBusy}
            disabled={offline || !data}
            onPress={save}
          />
        </ButtonGroup>
      )}
      <UnsavedQuestion isUnsaved={isUnsaved} />
    </Panel>
  );
}

export function GuestNote({ guest }: { guest: Guest }): ReactNode {
  const t = useTranslator();
  if (usePermission("editReservations")) return <NoteEditor guest={guest} />;
  return (
    guest.note && (
      <Panel title={t("guestMark_note")}>
        <AppText selectable>{guest.note}</AppText>
      </Panel>
    )
  );
}
