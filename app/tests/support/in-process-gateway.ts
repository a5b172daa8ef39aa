import type { PushGateway, PushMessage } from "@/services/push/types";

/** Raises notifications into a list. */
export class InProcessGateway implements PushGateway {
  readonly token = crypto.randomUUID();
  readonly shown: PushMessage[] = [];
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
    for (const handler of this.handlers) handler(message);
  }

  async setAlarms() {}

  async takeOverAlarm() {
    return true;
  }

  async clear() {
    this.shown.length = 0;
  }

  async openPermissionSettings() {
    return true;
  }
}
