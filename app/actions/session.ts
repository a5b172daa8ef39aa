import type { SignedIn, SignInBody, SignUpBody } from "@domain/schemas/accounts";
import { authRequests } from "@/api/auth";
import { RequestFailure, setServerAccess } from "@/api/client";
import { endHeadStart } from "@/services/head-start";
import { onStoredElsewhere } from "@/services/other-tabs";
import {
  readStored,
  removeStored,
  storageSettled,
  storedKeys,
  writeStored,
} from "@/services/storage";
import { GUEST_DATA } from "@/services/storage-keys";
import { onForeground, onNetworkChange } from "@/services/wake-ups";
import { useSession } from "@/stores/session";
import { offerStatuses } from "@/stores/status-choice";
import { useShownToast } from "@/stores/toast";
import { offerWalkIn, openWalkIn } from "@/stores/walk-in-choice";
import { ClockKeeper, restoreClock } from "@/sync/clock";
import { hasServerClockLeapt } from "@/sync/clock-leap";
import { readCache, type CachedRecords } from "@/sync/day-cache";
import { startGuestMarks } from "@/sync/guest-marks";
import { startDeviceDuties } from "@/sync/notifications/duties";
import { pushGateway } from "@/sync/notifications/registration";
import { currentSession, Session } from "@/sync/session";
import { finishSignOuts, giveUpSignIn } from "@/sync/sign-outs";
import { checkedSession, type StoredSession } from "@/sync/stored-values";
import { coalesced } from "@/utils/coalesced";
import { reportFault } from "@/utils/faults";
import { oneAtATime } from "@/utils/one-at-a-time";
import { choosePreferences, restorePreferences } from "./preferences";
import { watchDrafts } from "./stored-drafts";

const SIGN_OUT_RETRY_MS = 15_000;

/** A launch, a sign-in, a sign-out and another tab's each finish before the next begins. */
const inOrder = oneAtATime();

const readSignIn = (): Promise<StoredSession | null> => readStored("session").then(checkedSession);

const clearNotifications = (): Promise<void> => pushGateway.clear().catch(reportFault);

async function wipeDevice(): Promise<void> {
  await Promise.all([
    removeStored((key) => key === "session" || key.startsWith(GUEST_DATA)),
    clearNotifications(),
  ]);
}

function leaveSession(wasEnded: boolean): void {
  currentSession()?.dispose();
  useSession.setState({ wasEnded }, true);
}

function clearScreen(): void {
  useShownToast.setState(useShownToast.getInitialState());
  offerStatuses(null);
  openWalkIn(null);
  offerWalkIn(null);
}

function beginSession(signIn: StoredSession, cached?: CachedRecords): Session {
  const session = Session.start(signIn, cached);
  const endUnlessClockLeapt = coalesced(async () => {
    const isLeap = await hasServerClockLeapt(session);
    if (session.hasEnded) return;
    if (isLeap) session.connection.goOffline();
    else await endSession(session, true);
  });
  let verdict = Promise.resolve();
  session.on("ended", () => (verdict = endUnlessClockLeapt().catch(reportFault)));
  session.onSettle(() => verdict);
  session.onEnd(clearScreen);
  for (const start of [startDeviceDuties, startGuestMarks, watchDrafts]) start(session);
  return session;
}

/** Makes the running session the stored one. Needs no network. */
async function followStorage(): Promise<Session | undefined> {
  const stored = await readSignIn();
  const running = currentSession();
  if (running && running.token === stored?.token && useSession.getState().token) return running;
  if (running) leaveSession(false);
  // Another tab can't close this page's notifications, and a sign-out may have been cut short.
  if (running || (!stored && !(await storedKeys()).includes("session"))) await clearNotifications();
  if (!stored) return undefined;
  const [cached] = await Promise.all([
    readCache(stored.member.id).catch((failure: unknown) => void reportFault(failure)),
    restoreClock(),
  ]);
  return beginSession(stored, cached);
}

function endSession(session: Session, wasEnded: boolean): Promise<void> {
  leaveSession(wasEnded);
  return inOrder(async () => {
    if (!wasEnded) await giveUpSignIn(session);
    const stored = await readSignIn();
    const isAnothers = stored !== null && stored.token !== session.token;
    await (isAnothers ? followStorage() : wipeDevice());
  });
}

/** Picks up the stored sign-in with its cached days. */
export function resumeSession(): Promise<void> {
  return inOrder(async () => {
    const session = await followStorage();
    if (session) session.isUnattended = false;
    else endHeadStart();
  });
}

/** For as long as the app is open: follows other tabs, and delivers sign-outs made offline. */
export function watchSignIns(): () => void {
  const deliver = (): void => void finishSignOuts().catch(reportFault);
  const timer = setInterval(deliver, SIGN_OUT_RETRY_MS);
  const endings = [
    () => clearInterval(timer),
    onForeground(deliver),
    onNetworkChange(deliver),
    onStoredElsewhere("session", () => void resumeSession().catch(reportFault)),
  ];
  deliver();
  return () => endings.forEach((end) => end());
}

async function enter(address: string, request: () => Promise<SignedIn>): Promise<void> {
  setServerAccess({ address });
  const signIn = { ...(await request()), address };
  await inOrder(async () => {
    const former = await readSignIn();
    if (former) await giveUpSignIn(former);
    currentSession()?.dispose();
    setServerAccess({ address, token: signIn.token });
    // "Today" needs the venue's clock. Should this fail, the session reads it again.
    await Promise.all([new ClockKeeper().refresh().catch(reportFault), wipeDevice()]);
    choosePreferences({ serverAddress: address });
    await writeStored("session", signIn);
    beginSession(signIn);
  });
  finishSignOuts().catch(reportFault);
}

export function signIn(address: string, body: SignInBody): Promise<void> {
  return enter(address, () => authRequests.signIn(body));
}

export function signUp(address: string, body: SignUpBody): Promise<void> {
  return enter(address, () =>
    authRequests.signUp(body).catch((failure: unknown) => {
      // The user never typed the device's zone, and can correct the default in Settings.
      if (!(failure instanceof RequestFailure && failure.fields.timezone)) throw failure;
      return authRequests.signUp({ ...body, timezone: undefined });
    })
  );
}

/** Wipes the device at once. The server is told now, or at the next contact. */
export async function signOut(): Promise<void> {
  const session = currentSession();
  if (session) await endSession(session, false);
}

export function reconnectNow(): void {
  currentSession()?.connection.reconnect();
}

async function catchUpOnce(session: Session): Promise<void> {
  await new Promise<void>((resolve) => {
    const removers = [session.on("caughtUp", finish), session.on("notCaughtUp", finish)];
    function finish(): void {
      removers.forEach((remove) => remove());
      resolve();
    }
    session.onEnd(resolve);
  });
  await session.settle();
}

/** For a background task. With the server out of reach, it goes by what the device has stored. */
export async function syncInBackground(): Promise<void> {
  const session = await inOrder(async () => {
    const running = currentSession();
    running?.connection.reconnect();
    if (running) return running;
    await restorePreferences();
    const resumed = await followStorage();
    if (resumed) resumed.isUnattended = true;
    return resumed;
  });
  try {
    await Promise.all([session && catchUpOnce(session), finishSignOuts()]);
  } finally {
    if (session?.isUnattended) session.dispose();
    // The server may have ended the sign-in, and then the wipe is in this line.
    await inOrder(storageSettled);
  }
}
