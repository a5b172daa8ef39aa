import { setTimeout as sleep } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";
import type { RefusalCode } from "@domain/errors";
import type { SignedIn, SignInBody } from "@domain/schemas/accounts";
import { membershipsOf } from "@server/queries/members";
import { Refusal } from "@server/refusal";
import type { Context } from "@server/services/context";
import { signIn } from "./accounts";
import { storedSpelling } from "./addresses";
import {
  countFailure,
  failureKey,
  failuresOf,
  returnTry,
  takeTry,
  tooManyFailures,
  type FailureCount,
} from "./failure-counts";
import { storedHash } from "./passwords";

const FAILURES_PER_NETWORK = 100;
const SLOWED_TURN_MS = 1000;
const WAITING_SIGN_INS = 256;

// With a valid invitation code, `email_in_use` is the answer to a wrong password.
const FAILED_GUESSES: RefusalCode[] = ["wrong_password", "wrong_code", "email_in_use"];

interface Attempt {
  body: SignInBody;
  networkKey: string;
  /** Names the network, the address and its password or code. A new secret starts a new count. */
  secretKey: string;
  isKnown: boolean;
}

async function attemptOf({ store }: Context, typed: SignInBody, network: string): Promise<Attempt> {
  const email = await storedSpelling(store.db, typed.email);
  const passwordHash = await storedHash(store.db, email);
  const members = await membershipsOf(store.db, email).limit(2).execute();
  // Else another venue's admin could clear this count at will, by inviting the address anew.
  const codeHash = members.length === 1 ? members[0]?.codeHash : null;
  const secret = typed.code ? { codeHash } : { passwordHash };
  return {
    body: { ...typed, email },
    networkKey: failureKey(network),
    secretKey: failureKey(network, email, secret),
    isKnown: passwordHash !== undefined || members.length > 0,
  };
}

/** For an attempt that has taken its try. */
async function judge(context: Context, attempt: Attempt): Promise<SignedIn> {
  const signedIn = await signIn(context, attempt.body).catch(async (error: unknown) => {
    if (error instanceof Refusal && FAILED_GUESSES.includes(error.body.error)) {
      const failures = await countFailure(context, attempt.networkKey);
      if (failures.count > FAILURES_PER_NETWORK) throw tooManyFailures(context, failures);
    } else await returnTry(context, attempt.secretKey);
    throw error;
  });
  await returnTry(context, attempt.secretKey).catch(context.report);
  return signedIn;
}

function inLine<Result>(line: LimitFunction, task: () => Promise<Result>): Promise<Result> {
  if (line.pendingCount < WAITING_SIGN_INS) return line(task);
  return Promise.reject(new Refusal("rate_limited", { retryAfterSeconds: 5 }));
}

const waitOneTurn = (): Promise<void> => sleep(SLOWED_TURN_MS, undefined, { ref: false });

/**
 * Signs in, and keeps guessing slow. A whole team shares one network address, so many failures from
 * it slow its sign-ins down, but refuse none that is right.
 */
export function guardedSignIn(
  context: Context
): (body: SignInBody, network: string) => Promise<SignedIn> {
  // One at a time, so that a burst leaves the processor to the teams.
  const checks = pLimit(1);
  const slowLines = new LRUCache<string, LimitFunction>({ max: 1000, memoMethod: () => pLimit(1) });

  async function slowly(attempt: Attempt, failures: FailureCount): Promise<SignedIn> {
    // Made-up addresses hold nobody up, and take as long as a real one.
    if (!attempt.isKnown) {
      await waitOneTurn();
      throw tooManyFailures(context, failures);
    }
    // A first try has its own line, so it never waits behind repeated guesses at other accounts.
    const isFirst = (await takeTry(context, attempt.secretKey)) === 1;
    await inLine(slowLines.memo(`${attempt.networkKey} ${isFirst}`), waitOneTurn);
    return checks(() => judge(context, attempt));
  }

  async function excessOf({ networkKey }: Attempt): Promise<FailureCount | undefined> {
    const failures = await failuresOf(context, networkKey);
    return failures && failures.count >= FAILURES_PER_NETWORK ? failures : undefined;
  }

  return async (body, network) => {
    const attempt = await attemptOf(context, body, network);
    const outcome =
      (await excessOf(attempt)) ??
      (await inLine(checks, async () => {
        const excess = await excessOf(attempt);
        if (excess) return excess;
        await takeTry(context, attempt.secretKey);
        return judge(context, attempt);
      }));
    return "token" in outcome ? outcome : slowly(attempt, outcome);
  };
}
