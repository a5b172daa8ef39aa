import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function buzz(outcome: "Success" | "Error"): void {
  notificationAsync(NotificationFeedbackType[outcome]).catch(() => {});
}
