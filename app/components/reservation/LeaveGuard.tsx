import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { holdsWork } from "@/actions/reservation-draft";
import { keepDraft, type FormPlace } from "@/actions/stored-drafts";
import { Confirmation } from "@/components/common/Confirmation";
import { Sheet } from "@/components/common/Sheet";
import { useWholeDraft } from "@/hooks/use-draft";
import { useTranslator } from "@/hooks/use-translator";
import { reportFault } from "@/utils/faults";

interface LeaveGuardProps {
  place: FormPlace;
  /** Set once the form is saved or its reservation deleted. */
  exit: NavigationAction | null;
  isBusy: boolean;
}

/** Keeps what was typed on the device, and asks before it goes. A save under way can't be left. */
export function LeaveGuard({ place, exit, isBusy }: LeaveGuardProps): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const draft = useWholeDraft();
  const [heldBack, holdBack] = useState<NavigationAction | null>(null);
  const kept = !exit && holdsWork(draft) ? draft : null;

  useEffect(() => {
    keepDraft(place, kept).catch(reportFault);
  }, [place, kept]);
  usePreventRemove(kept !== null, ({ data }) => {
    Keyboard.dismiss();
    if (!isBusy) holdBack(data.action);
  });
  useEffect(() => {
    if (exit) navigation.dispatch(exit);
  }, [exit, navigation]);

  if (!heldBack || exit) return null;
  const stay = (): void => holdBack(null);
  function leave(): void {
    stay();
    keepDraft(place, null).catch(reportFault);
    navigation.dispatch(heldBack!);
  }
  return (
    <Sheet title={t("discardQuestion")} onClose={stay}>
      <Confirmation
        detail={t(draft.isUnsure ? "discardUnsureDetail" : "discardDetail")}
        label={t("discard")}
        onPress={leave}
        onCancel={stay}
      />
    </Sheet>
  );
}
