import { useEffect, useState } from "react";
import { authRequests } from "@/api/auth";
import { readServerAddress } from "@/services/server-address";
import { reportFault } from "@/utils/faults";

const RETRY_MS = 5000;

/** Whether registering would work there. With no server named yet, its own page asks for one. */
export function useSignUpOffer(typedAddress: string): boolean {
  const { address, problem } = readServerAddress(typedAddress);
  const [openAt, setOpenAt] = useState<string | null>(null);

  useEffect(() => {
    if (problem) return;
    let isLatest = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    function ask(): void {
      authRequests.options(address).then(
        ({ signUp }) => isLatest && setOpenAt(signUp ? address : null),
        (failure: unknown) => {
          reportFault(failure);
          if (isLatest) retry = setTimeout(ask, RETRY_MS);
        }
      );
    }
    ask();
    return () => {
      isLatest = false;
      clearTimeout(retry);
    };
  }, [address, problem]);

  return problem === "required" || openAt === address;
}
