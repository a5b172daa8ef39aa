import type { SignedIn, SignInBody, SignUpBody } from "@domain/schemas/accounts";
import { authRequests } from "@/api/auth";
import { RequestFailure, setServerAccess } from "@/api/client";
import { readStored, removeStored, writeStored } from "@/services/storage";
import { refreshClock, restoreClock, startClock } from "@/stores/clock";
import { restoreDays, startDayCache } from "@/sync/day-cache";
import { startConnection, type Connection } from "@/sync/connection";
import { startNotificationInbox } from "@/sync/notifications/inbox";
import { choosePreferences } from "./preferences";
import { pushGateway, startPushRegistration } from "@/sync/notifications/registration";
import { startReminderAlarms } from "@/sync/notifications/alarms";
import { forgetReservations } from "@/stores/reservations";
import { useSession } from "@/stores/session";
import { dismissToast } from "@/stores/toast";

/** The token is kept with its server's address, so that it is never sent to another. */
type StoredSession = SignedIn & { address: string };

let link: Connection | undefined;
let stops: (() => void)[] = [];

function stopSession(): void {
  stops.splice(0).forEach((stop) => stop());
  link = undefined;
  forgetReservations();
}

async function wipeDevice(): Promise<void> {
  await Promise.allSettled([
    removeStored((key) => key === "session" || key.startsWith("guests.")),
    pushGateway.clear(),
  ]);
}

function endSession(wasEnded: boolean): Promise<void> {
  stopSession();
  dismissToast();
  useSession.setState({ wasEnded }, true);
  return wipeDevice();
}

function beginSession({ address, ...signedIn }: StoredSession): void {
  const stopSaving = useSession.subscribe((session) =>
    writeStored("session", { ...session, address })
  );
  useSession.setState(signedIn, true);
  const inbox = startNotificationInbox();
  link = startConnection({
    address,
    token: signedIn.token,
    onEnded: () => endSession(true),
    onNotification: inbox.receive,
  });
  stops = [
    stopSaving,
    inbox.stop,
    link.stop,
    startClock(),
    startDayCache(signedIn.member.id),
    startPushRegistration(),
    startReminderAlarms(),
  ];
}

/** Picks up the stored sign-in with its cached days. Needs no network. */
export async function resumeSession(): Promise<void> {
  stopSession();
  const [stored] = await Promise.all([readStored<StoredSession>("session"), restoreClock()]);
  if (!stored) return;
  await restoreDays(stored.member.id).catch(forgetReservations);
  beginSession(stored);
}

async function enter(address: string, request: () => Promise<SignedIn>): Promise<void> {
  setServerAccess({ address });
  const signedIn = await request();
  setServerAccess({ address, token: signedIn.token });
  // "Today" needs the venue's clock. Should this fail, the link reads it again.
  await Promise.allSettled([refreshClock(), wipeDevice()]);
  choosePreferences({ serverAddress: address });
  beginSession({ ...signedIn, address });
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

/** Wipes the device whether or not the server can be told. */
export function signOut(): Promise<void> {
  authRequests.signOut().catch(() => {});
  return endSession(false);
}

export function reconnectNow(): void {
  link?.reconnect();
}
