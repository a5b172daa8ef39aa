import { Activity, useEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { newDraft } from "@/actions/draft-opening";
import { Floor } from "@/components/floor/Floor";
import { OpenForm } from "@/components/reservation/ReservationForm";
import { Timeline } from "@/components/timeline/Timeline";
import { useRunningNight } from "@/hooks/use-night-tables";
import { usePermission } from "@/hooks/use-permission";
import { useSession } from "@/stores/session";

const LASTS_MS = 10_000;

function BlankForm(): ReactNode {
  const venue = useSession((session) => session.venue);
  const mayAdd = usePermission("editReservations");
  if (!venue || !mayAdd) return null;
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

function TonightsTimeline(): ReactNode {
  return <Timeline night={useRunningNight()} />;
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
      <Activity mode="hidden">
        <BlankForm />
        <TonightsTimeline />
        <Floor />
      </Activity>,
      stage
    )
  );
}
