import { STATUS_OF_ERROR, type RefusalBody } from "@domain/errors";
import { RequestFailure, type FailureCode } from "@/utils/request-failure";

// What `askServer` rejects with.
export * from "@/utils/request-failure";

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ServerAccess {
  address: string;
  token?: string;
  /** Called as a request leaves. What it returns hears the outcome, with null for success. */
  onSend?: () => (failure: FailureCode | null) => void;
}

let access: ServerAccess = { address: "" };

export function setServerAccess(next: ServerAccess): void {
  access = next;
}

export interface AskOptions {
  timeoutMs?: number;
  reply?: "blob";
  /** For a request that belongs to no current sign-in. */
  as?: ServerAccess;
}

type Method = "GET" | "POST" | "PATCH" | "DELETE";
type Answer = { ok: true; body: unknown } | { ok: false; body: RefusalBody };

function contentOf(body?: object): { type?: string; content?: Blob | string } {
  if (!body) return {};
  return body instanceof Blob
    ? { type: "application/octet-stream", content: body }
    : { type: "application/json", content: JSON.stringify(body) };
}

/** Null for silence, and for what a proxy or a wifi login page says in the server's place. */
async function exchange(
  method: Method,
  path: string,
  body: object | undefined,
  { as: { address, token } = access, timeoutMs = REQUEST_TIMEOUT_MS, reply }: AskOptions
): Promise<Answer | null> {
  const { type, content } = contentOf(body);
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  try {
    const response = await fetch(address + path, {
      method,
      signal: timeout.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(type && { "content-type": type }),
      },
      body: content,
    });
    if (response.ok && reply === "blob") return { ok: true, body: await response.blob() };
    const json = response.status === 204 ? undefined : await response.json();
    return response.ok || json.error in STATUS_OF_ERROR ? { ok: response.ok, body: json } : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

export async function askServer<Reply>(
  method: Method,
  path: string,
  body?: object,
  options: AskOptions = {}
): Promise<Reply> {
  const sender = options.as ?? access;
  const onOutcome = sender.onSend?.();
  const answer = await exchange(method, path, body, options);
  // A reply that outlives its sign-in must not put guest data back on the device.
  if (!options.as && access.token !== sender.token) throw new RequestFailure("unauthenticated");
  if (answer?.ok) {
    onOutcome?.(null);
    return answer.body as Reply;
  }
  const failure = new RequestFailure(
    answer?.body.error ?? "unreachable",
    answer?.body.fields,
    answer?.body
  );
  onOutcome?.(failure.code);
  throw failure;
}
