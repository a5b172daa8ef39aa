import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Channel, PushMessage } from "./types";

/** Android keeps the user's choice of sound under these ids, so they never change. */
export const CHANNEL_IDS: Record<Channel, string> = {
  new: "new",
  cancelled: "cancelled",
  reminders: "reservations",
};

export const messageIn = ({ request }: Notifications.Notification): PushMessage =>
  request.content.data as unknown as PushMessage;

/** Shows the message at once, or at an instant of the device's clock. */
export async function schedule(message: PushMessage, date?: number): Promise<void> {
  const { key, title, body, isSilent } = message;
  const channelId = CHANNEL_IDS[message.channel];
  const atOnce = Platform.OS === "android" ? { channelId } : null;
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: {
      title,
      body,
      sound: !isSilent,
      interruptionLevel: isSilent ? "passive" : "active",
      data: { ...message },
    },
    trigger: date
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
      : atOnce,
  });
}
