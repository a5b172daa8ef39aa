import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { Confirmation } from "@/components/common/Confirmation";
import { Sheet } from "@/components/common/Sheet";
import { useTranslator } from "@/hooks/use-translator";

/** Leaves by `exit` once the form has one, and before that asks whether what was typed may go. */
export function LeaveGuard({ exit }: { exit: NavigationAction | null }): ReactNode {
  const t = useTranslator();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const [heldBack, holdBack] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !exit, ({ data }) => holdBack(data.action));
  useEffect(() => {
    if (exit) navigation.dispatch(exit);
  }, [exit, navigation]);
  if (!heldBack) return null;
  const stay = (): void => holdBack(null);
  const leave = (): void => {
    stay();
    navigation.dispatch(heldBack);
  };
  return (
    <Sheet title={t("discardQuestion")} onClose={stay}>
      <Confirmation
        detail={t("discardDetail")}
        label={t("discard")}
        onPress={leave}
        onCancel={stay}
      />
    </Sheet>
  );
}
