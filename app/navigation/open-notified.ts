import { StackActions } from "@react-navigation/native";
import type { PushMessage } from "@/services/push/types";
import { pushGateway } from "@/sync/notifications/registration";
import { navigationRoot, type StackRoutes } from "./routes";

/**
 * Lays the reservation over whatever is open, even if it lies lower in the stack too: reordering
 * freezes the native stack, and going back to it would drop a form.
 */
function openNotified({ reservationId: id }: PushMessage): void {
  const top = navigationRoot.getCurrentRoute();
  const isOnTop = top?.name === "Detail" && (top.params as StackRoutes["Detail"]).id === id;
  if (id && !isOnTop) navigationRoot.dispatch(StackActions.push("Detail", { id }));
}

export const openNotifiedBookings = (): (() => void) => pushGateway.onReceive(openNotified);
