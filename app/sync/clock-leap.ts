import { DAY_MS } from "@domain/days";
import { authRequests } from "@/api/auth";
import { serverNow } from "@/stores/clock";
import { failureCodeOf } from "@/utils/request-failure";

const LEAP_MS = 30 * DAY_MS;

/**
 * A server whose clock has leapt ahead takes every sign-in for lapsed, until the clock is back.
 * Only the device can tell that from a long absence, by the time that has passed on it. With no
 * answer it may have, so the device keeps its data and asks again at the next refusal.
 */
export function hasServerClockLeapt(address: string): Promise<boolean> {
  return authRequests.options(address).then(
    ({ now }) => Date.parse(now) - serverNow() > LEAP_MS,
    (failure: unknown) => failureCodeOf(failure) === "unreachable"
  );
}
