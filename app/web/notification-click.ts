// Runs inside the service worker, whose types can't be loaded beside the page's.
import type { PushMessage } from "../services/push/types";

interface OpenPage {
  focus(): Promise<unknown>;
  postMessage(message: PushMessage): void;
}

interface ClickEvent {
  notification: Notification;
  waitUntil(work: Promise<unknown>): void;
}

declare const self: {
  addEventListener(type: "notificationclick", listener: (event: ClickEvent) => void): void;
  clients: {
    matchAll(options: { type: "window" }): Promise<OpenPage[]>;
    openWindow(address: string): Promise<unknown>;
  };
};

async function openInApp(message: PushMessage): Promise<unknown> {
  const [page] = await self.clients.matchAll({ type: "window" });
  if (!page)
    return self.clients.openWindow(
      message.reservationId ? `/booking/${message.reservationId}` : "/"
    );
  page.postMessage(message);
  return page.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openInApp(event.notification.data));
});
