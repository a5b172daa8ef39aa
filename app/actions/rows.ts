import { setStringAsync } from "expo-clipboard";
import type { Status } from "@domain/vocabulary";
import { readablePhone } from "@/i18n/phone-text";
import { openDialer } from "@/services/dialer";
import { guardAgainstDoubleTap } from "@/services/tap-guard";
import { currentTranslator } from "@/stores/preferences";
import { offerStatuses } from "@/stores/status-choice";
import { showToast } from "@/stores/toast";
import { markLeft, setStatus, setStatusOnward } from "./parties";

export function chooseStatus(id: string, status: Status, withLater = false): void {
  offerStatuses(null);
  void (withLater ? setStatusOnward : setStatus)(id, status);
}

export function freeTable(id: string): void {
  guardAgainstDoubleTap();
  void markLeft(id);
}

export async function callGuest(phone: string): Promise<void> {
  const outcome = await openDialer(phone);
  if (outcome === "opened") return;
  const t = currentTranslator();
  const copy = async (): Promise<void> =>
    showToast({ text: t((await setStringAsync(phone)) ? "copied" : "notCopied") });
  showToast({
    text: t(outcome, { phone: readablePhone(phone) }),
    action: { label: t("copy"), run: copy },
  });
}
