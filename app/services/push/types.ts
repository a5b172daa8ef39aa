import type { BriefNotification } from "@domain/notifications";

export type Channel = "new" | "cancelled" | "reminders";

export interface PushMessage {
  /** A message takes the place of the one in the tray that has its key. */
  key: string;
  title: string;
  body: string;
  /** A summary of several has none. */
  reservationId?: string;
  channel: Channel;
  isSilent: boolean;
  /** What it tells, from which it can be written again when a part is no longer true. */
  briefs: BriefNotification[];
  /** When it came, or the reminders' moment, on the server's clock. */
  toldAt: number;
}

export interface PushAlarm extends PushMessage {
  /** On the device's own clock. */
  at: number;
}

export interface PushGateway {
  /** This install's token, or null without permission. Asks the user at most once a launch. */
  register(): Promise<string | null>;
  /** Hands over each notification that the user opens, the one that launched the app included. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  show(message: PushMessage): Promise<void>;
  /** The messages that are showing. One that was shown a moment ago may be missing. */
  readTray(): Promise<PushMessage[]>;
  dismiss(key: string): Promise<void>;
  /** How many alarms may be pending. */
  readonly mostAlarms: number;
  /** Makes these the only pending alarms. One that the system has kept waiting rings now. */
  setAlarms(alarms: PushAlarm[]): Promise<void>;
  /** Stops an alarm for good. If it has rung already, gives the `toldKeys` of its message. */
  takeOverAlarm(key: string): Promise<string[]>;
  /** Drops every alarm, and every notification that is showing. */
  clear(): Promise<void>;
  /** Leads to where permission is given. False if the user has to find that place themselves. */
  openPermissionSettings(): Promise<boolean>;
  /** Only where alarms may ring late until the user allows exact ones. */
  openAlarmSettings?(): Promise<void>;
}
