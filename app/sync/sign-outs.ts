import { failureCodeOf } from "@/api/client";
import { requestSignOut } from "@/api/sign-out";
import { readStored, updateStored } from "@/services/storage";
import { coalesced } from "@/utils/coalesced";
import { reportFault } from "@/utils/faults";

interface SignIn {
  address: string;
  token: string;
}

const listOf = (stored: unknown): SignIn[] => (Array.isArray(stored) ? stored.filter(Boolean) : []);

async function tellServer({ address, token }: SignIn): Promise<void> {
  try {
    await requestSignOut({ address, token });
  } catch (failure) {
    const isOverAlready = ["unauthenticated", "no_venue"].includes(failureCodeOf(failure));
    if (!isOverAlready) return reportFault(failure);
  }
  await updateStored("signOuts", (stored) => listOf(stored).filter((one) => one.token !== token));
}

/** Ends on their servers the sign-ins that this device has given up. The rest wait for the next call. */
export const finishSignOuts = coalesced(async () => {
  await Promise.all(listOf(await readStored("signOuts")).map(tellServer));
});

/** Resolves once it is noted on the device, whether or not the server can be told now. */
export async function giveUpSignIn({ address, token }: SignIn): Promise<void> {
  await updateStored("signOuts", (stored) => [...listOf(stored), { address, token }]);
  void tellServer({ address, token });
}
