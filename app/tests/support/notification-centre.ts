// Stands in for expo-notifications, with the rules that its source and the platforms' docs state.
import { Platform } from "react-native";

const IS_ANDROID = Platform.OS === "android";

const freshCentre = () => ({
  userAllows: true,
  isGranted: false,
  prompts: 0,
  channels: new Set(),
  pending: new Map(),
  tray: new Map(),
  /** Each time the phone rang, as "title | body". */
  alerts: [],
  lastResponse: null,
});

export const centre = freshCentre();
const tapListeners = new Set();

export const resetCentre = () => Object.assign(centre, freshCentre());

function deliver(request) {
  centre.tray.set(request.identifier, request);
  centre.alerts.push(`${request.content.title} | ${request.content.body}`);
}

export const pendingInOrder = () =>
  [...centre.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);

export function ringDueAlarms() {
  for (const request of pendingInOrder().filter(({ trigger }) => trigger.date <= Date.now())) {
    centre.pending.delete(request.identifier);
    deliver(request);
  }
}

export function tapNewest() {
  centre.lastResponse = { notification: { request: [...centre.tray.values()].at(-1) } };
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

export async function scheduleNotificationAsync(request) {
  if (!request.trigger?.date) return deliver(request);
  if (IS_ANDROID && centre.pending.size >= 500) throw new Error("Maximum limit of alarms reached");
  centre.pending.set(request.identifier, request);
  if (IS_ANDROID) return;
  for (const { identifier } of pendingInOrder().slice(64)) centre.pending.delete(identifier);
}

export const getAllScheduledNotificationsAsync = async () => pendingInOrder();
export const cancelScheduledNotificationAsync = async (id) => centre.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => centre.pending.clear();
export const dismissAllNotificationsAsync = async () => centre.tray.clear();
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => (centre.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
