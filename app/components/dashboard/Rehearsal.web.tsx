import { Activity, useEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import type { Venue } from "@domain/schemas/records";
import { newDraft } from "@/actions/draft-opening";
import { Floor } from "@/components/floor/Floor";
import { OpenForm } from "@/components/reservation/ReservationForm";
import { CrashGuard } from "@/components/shell/CrashGuard";
import { Timeline } from "@/components/timeline/Timeline";
import { useNightTables, useRunningNight } from "@/hooks/use-night-tables";
import { usePermission } from "@/hooks/use-permission";

const LASTS_MS = 10_000;

function BlankForm({ venue }: { venue: Venue }): ReactNode {
  return (
    <OpenForm
      place={{ name: "NewReservation", params: {} }}
      venue={venue}
      draft={newDraft(venue, {})}
      isRestored={false}
      onStartOver={() => {}}
    />
  );
}

function Views(): ReactNode {
  const night = useRunningNight();
  const venue = useNightTables(night)?.venue;
  const mayAdd = usePermission("editReservations");
  if (!venue) return null;
  return (
    <Activity mode="hidden">
      {mayAdd && <BlankForm venue={venue} />}
      <Timeline night={night} />
      <Floor />
    </Activity>
  );
}

/**
 * A browser loads and compiles code as it first runs, which makes a view's first opening twice as
 * slow. So each is drawn once while nothing else is, outside the page and without its effects.
 */
export function Rehearsal(): ReactNode {
  const [stage, setStage] = useState<HTMLElement | null>(() => document.createElement("div"));
  useEffect(() => {
    const timer = setTimeout(() => setStage(null), LASTS_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    stage &&
    createPortal(
      <CrashGuard>
        <Views />
      </CrashGuard>,
      stage
    )
  );
}
