import { useState, type ReactNode } from "react";
import { venueRequests } from "@/api/venue";
import { TextField } from "@/components/common/TextField";
import { FailureNote } from "@/components/common/FailureNote";
import { Labelled } from "@/components/common/Labelled";
import { LinkLine } from "@/components/common/LinkLine";
import { ReadProgress } from "@/components/common/ReadProgress";
import { Sheet } from "@/components/common/Sheet";
import { Spinner } from "@/components/common/Spinner";
import { AppText } from "@/components/common/AppText";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";
import { saveVenue } from "@/stores/session";
import { showToast } from "@/stores/toast";

const MATCHES_SHOWN = 20;

/** "İstanbul", "Zürich" and "new york" find their zones. */
const bareLetters = (text: string): string =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z]/g, "");

export function ZoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const zones = useServerRead(venueRequests.zones);
  const [search, setSearch] = useState("");
  const { run, isBusy, failure } = useAttempt();
  const wanted = bareLetters(search || "Europe");
  const matches = zones.value?.filter((zone) => bareLetters(zone).includes(wanted));

  async function choose(timezone: string): Promise<void> {
    await saveVenue({ timezone });
    onClose();
    showToast({ text: t("saved") });
  }

  return (
    <Sheet title={t("timezone")} onClose={onClose}>
      <Labelled label={t("searchZones")} hint={t("timezoneHint")}>
        <TextField
          label={t("searchZones")}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
        />
      </Labelled>
      <ReadProgress read={zones} />
      <FailureNote failure={failure} />
      {isBusy && <Spinner />}
      {matches?.length === 0 && <AppText ink="quiet">{t("noZones")}</AppText>}
      {matches?.slice(0, MATCHES_SHOWN).map((zone) => (
        <LinkLine
          key={zone}
          title={zone}
          disabled={offline || isBusy}
          onPress={() => run(() => choose(zone))}
        />
      ))}
    </Sheet>
  );
}
