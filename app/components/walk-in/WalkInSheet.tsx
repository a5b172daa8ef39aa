import { useEffect, type ReactNode } from "react";
import { laterPart } from "@/components/shell/later-part";
import { useWalkIn } from "@/hooks/use-day";
import { openWalkIn, useWalkInChoice } from "@/stores/walk-in-choice";

const WalkInDetails = laterPart("WalkInDetails");

const close = (): void => openWalkIn(null);

export function WalkInSheet(): ReactNode {
  const id = useWalkInChoice((choice) => choice.id);
  const walkIn = useWalkIn(id ?? "");
  const isGone = id !== null && walkIn === undefined;
  useEffect(() => {
    if (isGone) close();
  }, [isGone]);
  return walkIn && <WalkInDetails key={walkIn.id} walkIn={walkIn} onClose={close} />;
}
