import { openSettings, sendIntent } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { oneAtATime } from "@/utils/one-at-a-time";
import {
  CHANNEL_ID,
  clearAlarms,
  contentOf,
  distrustAlarms,
  setAlarms,
  takeOverAlarm,
} from "./alarms";
import { installToken } from "./install-token";
import type { PushGateway, PushMessage } from "./types";

const IS_ANDROID = Platform.OS === "android";

export function createPushGateway(channelName: () => string): PushGateway {
  const inOrder = oneAtATime();
  let hasAsked = false;

  // An open app shows nothing without a handler, and Android no banner without sound.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      const mayAsk = !hasAsked;
      hasAsked = true;
      distrustAlarms();
      // Android shows its permission prompt only once a channel exists.
      if (IS_ANDROID) {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName(),
          importance: Notifications.AndroidImportance.HIGH,
          enableVibrate: true,
        });
      }
      const { granted } = await (mayAsk
        ? Notifications.requestPermissionsAsync()
        : Notifications.getPermissionsAsync());
      return granted ? installToken() : null;
    },

    onReceive(handler) {
      const open = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        handler(response.notification.request.content.data as unknown as PushMessage);
      };
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },

    show: (message) =>
      inOrder(async () => {
        await Notifications.scheduleNotificationAsync({
          identifier: message.key,
          content: contentOf(message),
          trigger: IS_ANDROID ? { channelId: CHANNEL_ID } : null,
        });
      }),

    // iOS keeps 64 pending notifications, and Android throws at 500.
    mostAlarms: IS_ANDROID ? 200 : 64,
    setAlarms: (alarms) => inOrder(() => setAlarms(alarms)),
    takeOverAlarm: (key) => inOrder(() => takeOverAlarm(key)),

    clear: () =>
      inOrder(async () => {
        await clearAlarms();
        await Notifications.dismissAllNotificationsAsync();
      }),

    openPermissionSettings: () => openSettings().then(() => true),

    ...(IS_ANDROID && {
      openAlarmSettings: () =>
        sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(openSettings),
    }),
  };
}
