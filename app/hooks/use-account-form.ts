import type { ZodType } from "zod";
import { check } from "@domain/schemas/check";
import { readServerAddress } from "@/services/server-address";
import { CAN_CHOOSE_SERVER, DEFAULT_SERVER } from "@/services/server-default";
import { usePreferences } from "@/stores/preferences";
import { useCheckedForm, type CheckedForm } from "./use-checked-form";

type Typed = Record<string, string>;
type Addressed<Body> = { address: string; body: Body };

/** The sign-in and sign-up forms: an e-mail, a password, the server's address and `extras`. */
export function useAccountForm<Body>(
  schema: ZodType<Body>,
  extras: Typed,
  send: (address: string, body: Body) => Promise<void>
): CheckedForm<Typed, Addressed<Body>> {
  const chosenServer = usePreferences(({ serverAddress }) => serverAddress);
  return useCheckedForm<Typed, Addressed<Body>>({
    initial: {
      address: CAN_CHOOSE_SERVER ? chosenServer : DEFAULT_SERVER,
      email: "",
      password: "",
      ...extras,
    },
    read({ address: typedAddress = "", ...typed }) {
      const { address, problem } = readServerAddress(typedAddress);
      const checked = check(schema, typed);
      if (problem) return { problems: { address: problem, ...checked.problems } };
      return checked.problems ? checked : { value: { address, body: checked.value } };
    },
    send: ({ address, body }) => send(address, body),
  });
}
