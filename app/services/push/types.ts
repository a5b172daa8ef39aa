export interface PushMessage {
  key: string;
  title: string;
  body: string;
  /** A summary of several has none. */
  reservationId?: string;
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
  /** How many alarms may be pending. */
  readonly mostAlarms: number;
  /** Makes these the only pending alarms. */
  setAlarms(alarms: PushAlarm[]): Promise<void>;
  /** Takes a reminder over from its alarm. False if the alarm has rung already. */
  takeOverAlarm(key: string): Promise<boolean>;
  /** Drops every alarm, and every notification that is showing. */
  clear(): Promise<void>;
  /** Leads to where permission is given. False if the user has to find that place themselves. */
  openPermissionSettings(): Promise<boolean>;
  /** Only where alarms may ring late until the user allows exact ones. */
  openAlarmSettings?(): Promise<void>;
}
