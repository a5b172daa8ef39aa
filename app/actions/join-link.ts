import { readJoinLink, type JoinLink } from "@domain/join-link";
import { forgetOpenedLink } from "@/services/opened-links";
import { CAN_CHOOSE_SERVER, DEFAULT_SERVER } from "@/services/server-default";
import type { SignInBody } from "@domain/schemas/accounts";
import { failureCodeOf } from "@/api/client";
import { useJoinLink } from "@/stores/join-link";
import { signIn } from "./session";

/** False if the text holds no whole link. */
export function openJoinLink(text: string): boolean {
  const found = readJoinLink(text);
  if (!found) return false;
  // A web app talks only to the server that it came from.
  const link: JoinLink = CAN_CHOOSE_SERVER ? found : { ...found, address: DEFAULT_SERVER };
  useJoinLink.setState({ link });
  return true;
}

export function closeJoinLink(): void {
  forgetOpenedLink();
  useJoinLink.setState({ link: null });
}

export async function join(address: string, body: SignInBody): Promise<void> {
  await signIn(address, body).catch((failure: unknown) => {
    if (failureCodeOf(failure) !== "wrong_code") throw failure;
    // An earlier try may have spent the code and lost its reply. Then this is the password now.
    return signIn(address, { ...body, code: undefined }).catch(() => Promise.reject(failure));
  });
  closeJoinLink();
}
