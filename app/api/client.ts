import {
  STATUS_OF_ERROR,
  type FieldProblems,
  type RefusalBody,
  type RefusalCode,
} from "@domain/errors";
import { ExpectedFailure } from "@/utils/faults";

export const REQUEST_TIMEOUT_MS = 10_000;

export type FailureCode = RefusalCode | "unreachable";

export class RequestFailure extends ExpectedFailure {
  constructor(
    readonly code: FailureCode,
    readonly fields: FieldProblems = {}
  ) {
    super(code);
  }
}

export function failureCodeOf(thrown: unknown): FailureCode {
  return thrown instanceof RequestFailure ? thrown.code : "internal";
}

export interface ServerAccess {
  address: string;
  token?: string;
  onFailure?: (code: FailureCode) => void;
}

let access: ServerAccess = { address: "" };
let requestsSent = 0;
let latestAnswered = 0;

export function setServerAccess(next: ServerAccess): void {
  access = next;
}

type Method = "GET" | "POST" | "PATCH" | "DELETE";
type Answer = { ok: true; body: unknown } | { ok: false; body: RefusalBody };

/** Null for silence, and for what a proxy or a wifi login page says in the server's place. */
async function exchange(method: Method, path: string, body?: object): Promise<Answer | null> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(access.address + path, {
      method,
      signal: timeout.signal,
      headers: {
        ...(access.token && { authorization: `Bearer ${access.token}` }),
        ...(body && { "content-type": "application/json" }),
      },
      body: body && JSON.stringify(body),
    });
    const reply = response.status === 204 ? undefined : await response.json();
    return response.ok || reply.error in STATUS_OF_ERROR ? { ok: response.ok, body: reply } : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

export async function askServer<Reply>(
  method: Method,
  path: string,
  body?: object
): Promise<Reply> {
  const sender = access;
  const number = ++requestsSent;
  const answer = await exchange(method, path, body);
  // A reply that outlives its sign-in must not put guest data back on the device.
  if (access.token !== sender.token) throw new RequestFailure("unauthenticated");
  if (!answer) {
    if (number > latestAnswered) sender.onFailure?.("unreachable");
    throw new RequestFailure("unreachable");
  }
  latestAnswered = Math.max(latestAnswered, number);
  if (answer.ok) return answer.body as Reply;
  sender.onFailure?.(answer.body.error);
  throw new RequestFailure(answer.body.error, answer.body.fields);
}
