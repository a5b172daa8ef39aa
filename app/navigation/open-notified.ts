import type { PushMessage } from "@/services/push/types";
import { pushGateway } from "@/sync/notifications/registration";
import { navigationRoot } from "./routes";

function openNotified({ reservationId }: PushMessage): void {
  if (reservationId) navigationRoot.navigate("Detail", { id: reservationId });
}

export const openNotifiedBookings = (): (() => void) => pushGateway.onReceive(openNotified);
