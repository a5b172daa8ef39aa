import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { Setup } from "@domain/schemas/accounts";
import { memberRequests } from "@/api/members";
import { reportFault } from "@/utils/faults";
import { useOffline } from "./use-offline";

/** Reads again on each return to the screen, since every step is done on another. */
export function useSetup(): { setup?: Setup; dismiss: () => Promise<void> } {
  const [setup, setSetup] = useState<Setup>();
  const [isDismissed, setDismissed] = useState(false);
  const isFocused = useIsFocused();
  const offline = useOffline();
  const isOver = isDismissed || setup?.isDismissed;

  useEffect(() => {
    if (isFocused && !offline && !isOver) memberRequests.readSetup().then(setSetup, reportFault);
  }, [isFocused, offline, isOver]);

  return {
    setup: isOver ? undefined : setup,
    dismiss: () => memberRequests.dismissSetup().then(() => setDismissed(true)),
  };
}
