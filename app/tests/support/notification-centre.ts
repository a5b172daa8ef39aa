// Stands in for expo-notifications, with the rules that its source and the platforms' docs state.
import { AppState, Platform } from "react-native";

const IS_ANDROID = Platform.OS === "android";
const ANDROID_TRAY = 50;
const ANDROID_ALARMS_AN_HOUR = 10;
const ONE_HOUR_MS = 3_600_000;

const freshCentre = () => ({
  userAllows: true,
  isGranted: false,
  /** How long Android keeps each alarm waiting, as it may when exact ones are denied. */
  inexactByMs: 0,
  prompts: 0,
  channels: new Set(),
  pending: new Map(),
  tray: new Map(),
  /** Everything that was put into the tray, with `at` and `hasSound`. */
  delivered: [],
  /** Each time the phone rang, as "title | body". */
  alerts: [],
  alarmsFiredAt: [],
  lastResponse: null,
});

export const centre = freshCentre();
const tapListeners = new Set();

export const resetCentre = () => Object.assign(centre, freshCentre());

export const trayTexts = () =>
  [...centre.tray.values()].map(({ content }) => `${content.title} | ${content.body}`);

async function deliver(request) {
  const { identifier, content, trigger } = request;
  if (IS_ANDROID && !centre.channels.has(trigger?.channelId)) throw new Error("No such channel");
  const isOpen = AppState.currentState === "active";
  const behaviour = isOpen
    ? await centre.handler.handleNotification({ request })
    : { shouldShowList: true, shouldPlaySound: true };
  const isFull = IS_ANDROID && centre.tray.size >= ANDROID_TRAY && !centre.tray.has(identifier);
  if (!centre.isGranted || isFull || !behaviour.shouldShowList) return;
  const hasSound = content.sound !== false && behaviour.shouldPlaySound;
  centre.tray.set(identifier, request);
  centre.delivered.push({ ...request, at: Date.now(), hasSound });
  if (hasSound) centre.alerts.push(`${content.title} | ${content.body}`);
}

export const pendingInOrder = () =>
  [...centre.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);

export async function ringDueAlarms() {
  const lateMs = IS_ANDROID ? centre.inexactByMs : 0;
  for (const request of pendingInOrder()) {
    const firedThisHour = centre.alarmsFiredAt.filter((at) => at > Date.now() - ONE_HOUR_MS).length;
    if (request.trigger.date + lateMs > Date.now()) return;
    if (IS_ANDROID && firedThisHour >= ANDROID_ALARMS_AN_HOUR) return;
    centre.alarmsFiredAt.push(Date.now());
    centre.pending.delete(request.identifier);
    await deliver(request);
  }
}

export function tapNewest() {
  const request = [...centre.tray.values()].at(-1);
  centre.lastResponse = { notification: { request } };
  for (const listener of tapListeners) listener(centre.lastResponse);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };
export const setNotificationHandler = (handler) => (centre.handler = handler);
export const setNotificationChannelAsync = async (id) => centre.channels.add(id);
export const getPermissionsAsync = async () => ({ granted: centre.isGranted });

export function requestPermissionsAsync() {
  if (!centre.isGranted && (!IS_ANDROID || centre.channels.size > 0)) {
    centre.prompts++;
    centre.isGranted = centre.userAllows;
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(given) {
  const request = JSON.parse(JSON.stringify(given));
  if (!request.trigger?.date) return deliver(request);
  if (request.trigger.date <= Date.now()) return;
  if (IS_ANDROID && centre.pending.size >= 500) throw new Error("Maximum limit of alarms reached");
  centre.pending.set(request.identifier, request);
  if (IS_ANDROID) return;
  for (const { identifier } of pendingInOrder().slice(64)) centre.pending.delete(identifier);
}

// Android lists every notification of the app, also one that this library didn't make.
const FOREIGN = { identifier: "expo-notifications://foreign_notifications?id=1", content: {} };

export const getPresentedNotificationsAsync = async () =>
  [...centre.tray.values(), ...(IS_ANDROID ? [FOREIGN] : [])].map((request) => ({ request }));
export const getAllScheduledNotificationsAsync = async () => pendingInOrder();
export const cancelScheduledNotificationAsync = async (id) => centre.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.pending.clear();
export const dismissNotificationAsync = async (id) => centre.tray.delete(id);
export const dismissAllNotificationsAsync = async () => centre.tray.clear();
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => (centre.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
