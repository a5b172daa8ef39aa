import { oneAtATime } from "@/utils/one-at-a-time";
import { installToken } from "./install-token";
import type { PushGateway, PushMessage } from "./types";

// Safari on an iPhone has notifications only in the installed app.
const permissionNow = (): NotificationPermission =>
  "Notification" in window ? Notification.permission : "denied";

async function activeWorker(): Promise<ServiceWorkerRegistration | undefined> {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

export function createPushGateway(): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  const shownByPage = new Map<string, Notification>();
  const inOrder = oneAtATime();
  let hasAsked = false;

  const open = (message: PushMessage): void => handlers.forEach((handler) => handler(message));
  navigator.serviceWorker?.addEventListener("message", ({ data }) => open(data));

  async function showing(): Promise<Notification[]> {
    const shownByWorker = (await (await activeWorker())?.getNotifications()) ?? [];
    return [...shownByPage.values(), ...shownByWorker];
  }

  function close(notification: Notification): void {
    shownByPage.delete(notification.tag);
    notification.close();
  }

  // Phones show notifications only through a service worker, which a first visit still lacks.
  async function show(message: PushMessage): Promise<void> {
    const options = {
      body: message.body,
      tag: message.key,
      silent: message.isSilent,
      icon: "/icon-192.png",
      data: message,
    };
    const worker = await activeWorker();
    if (worker) return worker.showNotification(message.title, options);
    const notification = new Notification(message.title, options);
    notification.onclick = () => {
      window.focus();
      open(message);
    };
    notification.onclose = () => {
      if (shownByPage.get(message.key) === notification) shownByPage.delete(message.key);
    };
    shownByPage.set(message.key, notification);
  }

  return {
    async register() {
      const mayAsk = !hasAsked && permissionNow() === "default";
      hasAsked = true;
      if (mayAsk) await Notification.requestPermission();
      return permissionNow() === "granted" ? installToken() : null;
    },

    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    show: (message) => inOrder(() => show(message)),

    readTray: async () =>
      (await showing()).map(({ data }) => data).filter((message) => message?.key),

    dismiss: async (key) => (await showing()).filter(({ tag }) => tag === key).forEach(close),

    // A browser can't ring while its page is closed, so every reminder comes from the server.
    mostAlarms: 0,
    setAlarms: async () => {},
    takeOverAlarm: async () => [],

    clear: () => inOrder(async () => (await showing()).forEach(close)),

    // Safari and Firefox ask only in answer to a tap, and no page can open the browser's settings.
    openPermissionSettings: async () =>
      permissionNow() !== "denied" && (await Notification.requestPermission()) === "granted",
  };
}
