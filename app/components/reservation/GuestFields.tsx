import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { Keyboard } from "react-native";
import { PARTY_SIZE } from "@domain/limits";
import { dialableNumber, phoneProblem } from "@domain/phone";
import type { FoundGuest } from "@domain/schemas/guests";
import type { Reservation } from "@domain/schemas/records";
import { withGuest } from "@/actions/draft-opening";
import { Callout } from "@/components/common/Callout";
import { FormTextField } from "@/components/common/FormTextField";
import { Panel } from "@/components/common/Panel";
import { Stepper } from "@/components/common/Stepper";
import { GuestSummary } from "@/components/guest/GuestSummary";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useDraftChange, useDraftValues } from "@/hooks/use-draft";
import { bookedUnder, useDraftTables } from "@/hooks/use-draft-night";
import { useField } from "@/hooks/use-field";
import { useKnownGuests } from "@/hooks/use-known-guests";
import { useTranslator } from "@/hooks/use-translator";
import { guardAgainstDoubleTap } from "@/services/tap-guard";
import { GuestSuggestions } from "./GuestSuggestions";
import { PhoneField } from "./PhoneField";

function BookedAlready({ id, number }: { id: string; number: string }): ReactNode {
  const t = useTranslator();
  const tables = useDraftTables();
  const twin = tables && bookedUnder(tables, number);
  // A day chip can bring or take this warning, which moves the chips under the finger.
  useDoubleTapGuard(twin?.id);
  if (!twin || [twin.id, twin.seriesId].includes(id)) return null;
  const text = t("bookedAlready", { name: twin.guestName, time: twin.time });
  return <Callout tone="over" icon="warning" text={text} />;
}

function PartySizeField(): ReactNode {
  const t = useTranslator();
  return <Stepper label={t("partySize")} bounds={PARTY_SIZE} {...useField("partySize")} />;
}

export function GuestFields({ stored }: { stored?: Reservation }): ReactNode {
  const t = useTranslator();
  const { id, phone, guestName } = useDraftValues("id", "phone", "guestName");
  const { disabled } = useFormState({ name: "guestName" });
  const change = useDraftChange();
  const [typedIn, setTypedIn] = useState<"guestName" | "phone" | null>(null);
  const number = phoneProblem(phone) ? "" : dialableNumber(phone);
  const isStoredNumber = number === stored?.phone;
  const suggestions = useKnownGuests(typedIn && !stored ? { guestName, phone }[typedIn] : "");
  const owner = useKnownGuests(isStoredNumber ? "" : number).find(
    (guest) => guest.phone === number
  );
  const guestId = isStoredNumber ? stored.guestId : owner?.id;

  function choose(guest: FoundGuest): void {
    guardAgainstDoubleTap();
    Keyboard.dismiss();
    setTypedIn(null);
    change((draft) => withGuest(draft, guest));
  }

  return (
    <Panel>
      <FormTextField
        name="guestName"
        next="phone"
        testID="form-name"
        label={t("guestName")}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        onTyped={() => setTypedIn("guestName")}
      />
      <PhoneField onTyped={() => setTypedIn("phone")} />
      {suggestions.length > 0 && (
        <GuestSuggestions guests={suggestions} disabled={disabled} onChoose={choose} />
      )}
      <GuestSummary guestId={guestId} />
      {!stored && number !== "" && <BookedAlready id={id} number={number} />}
      <PartySizeField />
    </Panel>
  );
}
