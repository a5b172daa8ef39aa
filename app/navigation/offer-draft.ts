import { StackActions } from "@react-navigation/native";
import { storedDrafts } from "@/actions/stored-drafts";
import { currentTranslator } from "@/stores/preferences";
import { showToast } from "@/stores/toast";
import { navigationRoot } from "./routes";

/** After a restart, leads back to a form that was left half filled. */
export async function offerDraft(): Promise<void> {
  const latest = (await storedDrafts()).at(-1);
  if (!latest || navigationRoot.getCurrentRoute()?.name === latest.place.name) return;
  const { name, params } = latest.place;
  const t = currentTranslator();
  showToast({
    text: t("draftWaits", { name: latest.draft.guestName.trim() || t("newReservation") }),
    action: {
      label: t("resumeDraft"),
      run: () => navigationRoot.dispatch(StackActions.push(name, params)),
    },
  });
}
