// Stands in for react-native-notify-kit, with Android's rules for a foreground service.
import { AppState } from "react-native";

export const service = { notification: null, runsTask: false };
const channels = new Set();
let runner;
let hearInBackground;

export const AndroidImportance = { LOW: 2 };
export const EventType = { ACTION_PRESS: 2 };

export function pressServiceButton() {
  const { pressAction } = service.notification.android.actions[0];
  return hearInBackground({ type: EventType.ACTION_PRESS, detail: { pressAction } });
}

export default {
  registerForegroundService: (task) => (runner = task),
  onBackgroundEvent: (listener) => (hearInBackground = listener),
  onForegroundEvent() {},
  createChannel: async ({ id }) => channels.add(id),
  stopForegroundService: async () => (service.notification = null),

  async displayNotification(notification) {
    const isStart = service.notification === null;
    if (!channels.has(notification.android.channelId)) throw new Error("No such channel");
    if (isStart && AppState.currentState !== "active")
      throw new Error("ForegroundServiceStartNotAllowedException");
    service.notification = notification;
    if (!isStart) return;
    service.runsTask = true;
    void runner(notification).then(() => (service.runsTask = false));
  },
};
