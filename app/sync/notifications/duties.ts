import type { LiveEvents } from "@domain/events";
import { startReminderAlarms } from "./alarms";
import { startNotificationInbox } from "./inbox";
import { pushGateway, startPushRegistration } from "./registration";

interface NotifiedSession {
  on(event: "notification", listener: LiveEvents["notification"]): () => void;
}

export function startDeviceDuties(session: NotifiedSession): () => void {
  const inbox = startNotificationInbox();
  const stops = [
    session.on("notification", inbox.receive),
    inbox.stop,
    startPushRegistration(),
    startReminderAlarms(),
  ];
  return () => stops.forEach((stop) => stop());
}

export const forgetDeviceDuties = (): Promise<void> => pushGateway.clear();
