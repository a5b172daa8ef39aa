import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { check } from "@domain/schemas/check";
import { venueEditBody, type VenueEditBody } from "@domain/schemas/venue";
import { saveVenue } from "@/actions/settings";
import { AppButton } from "@/components/common/AppButton";
import { FailureNote } from "@/components/common/FailureNote";
import { FormTextField } from "@/components/common/FormTextField";
import { Sheet } from "@/components/common/Sheet";
import { useCheckedForm } from "@/hooks/use-checked-form";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";
import { useSession } from "@/stores/session";

export function VenueNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const name = useSession(({ venue }) => venue?.name);
  const { form, submit, isBusy, failure } = useCheckedForm<{ name: string }, VenueEditBody>({
    initial: { name },
    read: (typed) => check(venueEditBody, typed),
    send: (body) => saveVenue(body).then(onClose),
  });
  return (
    <Sheet title={t("renameVenue")} onClose={onClose} isLocked={isBusy}>
      <FormProvider {...form}>
        <FormTextField
          name="name"
          label={t("venueName")}
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          onSubmitEditing={submit}
        />
      </FormProvider>
      <FailureNote failure={failure} />
      <AppButton
        weight="filled"
        label={t("save")}
        disabled={offline}
        isBusy={isBusy}
        onPress={submit}
      />
    </Sheet>
  );
}
