import type { PushGateway, PushMessage } from "@/services/push/types";

/** Raises notifications into a list. */
export class InProcessGateway implements PushGateway {
  readonly token = crypto.randomUUID();
  readonly shown: PushMessage[] = [];
  readonly tray = new Map<string, PushMessage>();
  readonly mostAlarms = 0;
  private readonly handlers = new Set<(message: PushMessage) => void>();

  async register() {
    return this.token;
  }

  onReceive(handler) {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async show(message) {
    this.shown.push(message);
    this.tray.set(message.key, message);
    for (const handler of this.handlers) handler(message);
  }

  async readTray() {
    return [...this.tray.values()];
  }

  async dismiss(key) {
    this.tray.delete(key);
  }

  async setAlarms() {}

  async takeOverAlarm() {
    return [];
  }

  async clear() {
    this.shown.length = 0;
    this.tray.clear();
  }

  async openPermissionSettings() {
    return true;
  }
}
