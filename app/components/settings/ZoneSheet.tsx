import { getCalendars } from "expo-localization";
import { useState, type ReactNode } from "react";
import type { Zone } from "@domain/schemas/zones";
import { DEFAULT_VENUE_ZONE, wallClockAt } from "@domain/venue-time";
import { findZones } from "@domain/zone-search";
import { saveVenue } from "@/actions/settings";
import { venueRequests } from "@/api/venue";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { FailureNote } from "@/components/common/FailureNote";
import { Labelled } from "@/components/common/Labelled";
import { ReadProgress } from "@/components/common/ReadProgress";
import { Sheet } from "@/components/common/Sheet";
import { Spinner } from "@/components/common/Spinner";
import { Tappable } from "@/components/common/Tappable";
import { TextField } from "@/components/common/TextField";
import { useAttempt } from "@/hooks/use-attempt";
import { useOffline } from "@/hooks/use-offline";
import { useServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";
import { useClock } from "@/stores/clock";
import { useSession } from "@/stores/session";
import { showToast } from "@/stores/toast";

const MATCHES_SHOWN = 30;

const isNamed = ({ id, formerIds }: Zone, name?: string | null): boolean =>
  [id, ...formerIds].includes(name ?? "");

interface ZoneLineProps {
  zone: Zone;
  isChosen: boolean;
  disabled: boolean;
  onPress: () => void;
}

function ZoneLine({ zone, isChosen, ...tap }: ZoneLineProps): ReactNode {
  const { language } = useTranslator();
  const minute = useClock((clock) => clock.minute);
  return (
    <Tappable {...tap} aria-selected={isChosen} className="flex-row items-center gap-2.5">
      <Box className="flex-1">
        <AppText weight="strong" ink={isChosen ? "accent" : "plain"}>
          {zone.city[language]}
        </AppText>
        <AppText size="label" ink="quiet">
          {[zone.country?.[language], zone.id].filter(Boolean).join(" · ")}
        </AppText>
      </Box>
      {isChosen && <AppIcon name="checkmark" ink="accent" />}
      <AppText figure weight="strong">
        {wallClockAt(minute, [{ from: "", minutes: zone.minutes }]).time}
      </AppText>
    </Tappable>
  );
}

export function ZoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const present = useSession(({ venue }) => venue?.timezone);
  const zones = useServerRead({ key: ["zones"], read: venueRequests.zones });
  const [search, setSearch] = useState("");
  const { run, isBusy, failure } = useAttempt();
  const likely = [present, getCalendars()[0]?.timeZone, DEFAULT_VENUE_ZONE, "Europe/Istanbul"];
  const matches = search.trim()
    ? zones.value && findZones(zones.value, search)
    : zones.value?.filter((zone) => likely.some((name) => isNamed(zone, name)));

  async function choose(zone: Zone): Promise<void> {
    if (isNamed(zone, present)) return onClose();
    await saveVenue({ timezone: zone.id });
    onClose();
    showToast({ text: t("saved") });
  }

  return (
    <Sheet title={t("timezone")} onClose={onClose} isLocked={isBusy}>
      <Labelled label={t("searchZones")} hint={t("timezoneHint")}>
        <TextField
          label={t("searchZones")}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          autoComplete="off"
        />
      </Labelled>
      <ReadProgress read={zones} />
      <FailureNote failure={failure} />
      {isBusy && <Spinner />}
      {/* The sheet stays tall as the matches dwindle, so that the field hardly moves. */}
      <Box className="min-h-[22rem] gap-2">
        {matches?.length === 0 && <AppText ink="quiet">{t("noZones")}</AppText>}
        {matches?.slice(0, MATCHES_SHOWN).map((zone) => (
          <ZoneLine
            key={zone.id}
            zone={zone}
            isChosen={isNamed(zone, present)}
            disabled={offline || isBusy}
            onPress={() => run(() => choose(zone))}
          />
        ))}
      </Box>
    </Sheet>
  );
}
