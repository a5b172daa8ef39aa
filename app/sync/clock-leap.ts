import { DAY_MS } from "@domain/days";
import { authRequests } from "@/api/auth";
import { serverNow } from "@/stores/clock";

const LEAP_MS = 30 * DAY_MS;

/**
 * A server whose clock has leapt ahead takes every sign-in for lapsed, until the clock is back.
 * Only the device can tell that from a long absence, by the time that has passed on it.
 */
export function hasServerClockLeapt(address: string): Promise<boolean> {
  return authRequests.options(address).then(
    ({ now }) => Date.parse(now) - serverNow() > LEAP_MS,
    () => false
  );
}
