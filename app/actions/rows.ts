import { setStringAsync } from "expo-clipboard";
import type { Status } from "@domain/vocabulary";
import { failureText } from "@/i18n/problem-text";
import { readablePhone } from "@/i18n/phone-text";
import { openDialer } from "@/services/dialer";
import { buzz } from "@/services/haptics";
import { currentTranslator } from "@/stores/preferences";
import { saveStatus } from "./reservations";
import { offerStatuses } from "@/stores/status-choice";
import { showToast } from "@/stores/toast";

export function chooseStatus(id: string, status: Status): void {
  offerStatuses(null);
  buzz("Success");
  saveStatus(id, status).catch((failure: unknown) => {
    const t = currentTranslator();
    buzz("Error");
    showToast({ text: `${t("statusNotSaved")} ${failureText(t, failure)}` });
  });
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
