import { ONE_DAY_MS } from "@domain/days";
import { authRequests } from "@/api/auth";
import type { ServerAccess } from "@/api/client";
import { venueRequests } from "@/api/venue";
import { serverNow } from "@/stores/clock";
import { failureCodeOf } from "@/utils/request-failure";

const LEAP_MS = 30 * ONE_DAY_MS;

/**
 * A server whose clock has leapt ahead takes every sign-in for lapsed, until the clock is back.
 * Only the device can tell that from a long absence, by the time that has passed on it. With no
 * answer it may have, so the device keeps its data and asks again at the next refusal. The sign-in is
 * tried once more at the end, since the clock may be back by then.
 */
export async function hasServerClockLeapt({ address, token }: ServerAccess): Promise<boolean> {
  try {
    const { now } = await authRequests.options(address);
    if (Date.parse(now) - serverNow() <= LEAP_MS) await venueRequests.read({ address, token });
    return true;
  } catch (failure) {
    return failureCodeOf(failure) === "unreachable";
  }
}
