import { TurboModuleRegistry } from "react-native";
import notifyKit, { AndroidImportance, EventType, type Event } from "react-native-notify-kit";
import { oneAtATime } from "@/utils/one-at-a-time";
import type { ShiftService } from "./shift-service";

const ID = "shift";
const END = "end";

function createShiftService(): ShiftService {
  const inOrder = oneAtATime();
  const endListeners = new Set<() => void>();
  let finishTask: (() => void) | undefined;

  async function hear({ type, detail }: Event): Promise<void> {
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === END)
      endListeners.forEach((listener) => listener());
  }

  // JavaScript's timers, and so the socket's retries, run for as long as this task does.
  notifyKit.registerForegroundService(() => new Promise((resolve) => (finishTask = resolve)));
  notifyKit.onBackgroundEvent(hear);
  notifyKit.onForegroundEvent(hear);

  return {
    show: ({ title, body, channelName, endLabel }) =>
      inOrder(async () => {
        const importance = AndroidImportance.LOW;
        await notifyKit.createChannel({ id: ID, name: channelName, importance, badge: false });
        await notifyKit.displayNotification({
          id: ID,
          title: asHtml(title),
          body: asHtml(body),
          android: {
            channelId: ID,
            asForegroundService: true,
            ongoing: true,
            onlyAlertOnce: true,
            autoCancel: false,
            smallIcon: "notification_icon",
            actions: [{ title: endLabel, pressAction: { id: END } }],
          },
        });
      }),

    end: () =>
      inOrder(async () => {
        await notifyKit.stopForegroundService();
        finishTask?.();
      }),

    onEndAsked(listener) {
      endListeners.add(listener);
      return () => endListeners.delete(listener);
    },
  };
}

// The library reads its texts as HTML, and they hold guests' names.
function asHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

/** Expo Go lacks the native module. */
export const shiftService = TurboModuleRegistry.get("NotifeeApiModule")
  ? createShiftService()
  : null;
