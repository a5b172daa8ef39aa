import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { reportFault } from "@/utils/faults";

export function buzz(outcome: "Success" | "Error"): void {
  notificationAsync(NotificationFeedbackType[outcome]).catch(reportFault);
}
