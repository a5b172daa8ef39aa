export interface ShiftNotification {
  title: string;
  body: string;
  channelName: string;
  endLabel: string;
}

/** Keeps the app running with the screen off, under a lasting notification. */
export interface ShiftService {
  /** Starts it, which only an app in the foreground may do, or changes its words. */
  show(notification: ShiftNotification): Promise<void>;
  end(): Promise<void>;
  /** Hears the notification's own button. */
  onEndAsked(listener: () => void): () => void;
}

/** Only Android has such a service. */
export const shiftService: ShiftService | null = null;
