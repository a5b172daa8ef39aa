import { useState, type ReactNode } from "react";
import { saveVenue } from "@/actions/settings";
import { guestRequests } from "@/api/guests";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import { Callout } from "@/components/common/Callout";
import { FailureNote } from "@/components/common/FailureNote";
import { LinkLine } from "@/components/common/LinkLine";
import { ReadProgress } from "@/components/common/ReadProgress";
import { Segments } from "@/components/common/Segments";
import { Sheet } from "@/components/common/Sheet";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";
import type { Translator } from "@/i18n/translator";
import { useSession } from "@/stores/session";

const ALWAYS = 0;
const USUAL_MONTHS = [ALWAYS, 3, 6, 12, 24, 36];

const periodText = (t: Translator, count: number): string =>
  count === ALWAYS ? t("keepGuestsAlways") : t("keepGuestsMonths", { count });

function PeriodSheet({ stored, onClose }: { stored: number; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const { run, isBusy, failure } = useAttempt();
  const [months, setMonths] = useState(stored);
  const erases = months !== ALWAYS && months !== stored;
  const due = useServerRead({
    key: ["guests", "erasable", months],
    read: () => guestRequests.erasable(months),
    enabled: erases,
  });
  const count = erases ? due.value?.guests : 0;
  const save = (): Promise<unknown> =>
    run(() => saveVenue({ keepGuestsMonths: months === ALWAYS ? null : months }).then(onClose));
  return (
    <Sheet title={t("keepGuests")} isLocked={isBusy} onClose={onClose}>
      <Segments
        label={t("keepGuestsFor")}
        hint={t("keepGuestsHint")}
        options={[...new Set([...USUAL_MONTHS, stored])].sort((a, b) => a - b).map(String)}
        value={String(months)}
        disabled={isBusy}
        onChange={(option) => setMonths(Number(option))}
        nameOf={(option) => periodText(t, Number(option))}
      />
      {erases && <ReadProgress read={due} />}
      {erases && count === 0 && <AppText weight="strong">{t("guestsDueNone")}</AppText>}
      {count ? <Callout tone="over" icon="warning" text={t("guestsDue", { count })} /> : null}
      <FailureNote failure={failure} />
      <ButtonGroup>
        <AppButton label={t("cancel")} disabled={isBusy} onPress={onClose} />
        <AppButton
          weight="filled"
          tone={count ? "alert" : "accent"}
          label={t(count ? "saveAndErase" : "save")}
          isBusy={isBusy}
          disabled={offline || months === stored || count === undefined}
          onPress={save}
        />
      </ButtonGroup>
    </Sheet>
  );
}

/** A line for a panel of links. It shows how many guests a period would erase before it is set. */
export function GuestRetention(): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const stored = useSession(({ venue }) => venue?.keepGuestsMonths ?? ALWAYS);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <LinkLine
        icon="shield-checkmark-outline"
        title={t("keepGuests")}
        detail={periodText(t, stored)}
        disabled={offline}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PeriodSheet stored={stored} onClose={() => setOpen(false)} />}
    </>
  );
}
