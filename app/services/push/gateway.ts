import { openSettings, sendIntent } from "expo-linking";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { oneAtATime } from "@/utils/one-at-a-time";
import { Alarms } from "./alarms";
import { installToken } from "./install-token";
import { CHANNEL_IDS, messageIn, schedule } from "./requests";
import type { Channel, PushGateway } from "./types";

const IS_ANDROID = Platform.OS === "android";

async function createChannels(nameOf: (channel: Channel) => string): Promise<void> {
  for (const [channel, id] of Object.entries(CHANNEL_IDS)) {
    await Notifications.setNotificationChannelAsync(id, {
      name: nameOf(channel as Channel),
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

/** Android 12 lets the user withdraw exact alarms. From 13 on, a build can have them for good. */
function mayLackExactAlarms(): boolean {
  if (Platform.OS !== "android" || Platform.Version < 31) return false;
  return Platform.Version < 33 || process.env.EXPO_PUBLIC_EXACT_ALARMS === "ask";
}

export function createPushGateway(channelName: (channel: Channel) => string): PushGateway {
  const inOrder = oneAtATime();
  const alarms = new Alarms();
  let hasAsked = false;

  // An open app shows nothing without a handler.
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const rings = !messageIn(notification).isSilent;
      return {
        shouldShowBanner: rings,
        shouldShowList: true,
        shouldPlaySound: rings,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async register() {
      const mayAsk = !hasAsked && AppState.currentState !== "background";
      hasAsked ||= mayAsk;
      alarms.distrust();
      // Android shows its permission prompt only once a channel exists.
      if (IS_ANDROID) await createChannels(channelName);
      const { granted } = await (mayAsk
        ? Notifications.requestPermissionsAsync()
        : Notifications.getPermissionsAsync());
      return granted ? installToken() : null;
    },

    onReceive(handler) {
      const open = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        handler(messageIn(response.notification));
      };
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },

    show: (message) => inOrder(() => schedule(message)),

    // Android also lists the shift's notification, and the headings of its own groups.
    readTray: async () =>
      (await inOrder(Notifications.getPresentedNotificationsAsync))
        .map(messageIn)
        .filter((message) => message?.key),

    dismiss: (key) => inOrder(() => Notifications.dismissNotificationAsync(key)),

    // iOS keeps 64 pending notifications, and Android throws at 500.
    mostAlarms: IS_ANDROID ? 200 : 64,
    setAlarms: (wanted) => inOrder(() => alarms.replaceAll(wanted)),
    takeOverAlarm: (key) => inOrder(() => alarms.takeOver(key)),

    clear: () =>
      inOrder(async () => {
        await alarms.clear();
        await Notifications.dismissAllNotificationsAsync();
      }),

    openPermissionSettings: () => openSettings().then(() => true),

    ...(mayLackExactAlarms() && {
      openAlarmSettings: () =>
        sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(openSettings),
    }),
  };
}
