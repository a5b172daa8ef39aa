import type { ReactNode } from "react";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { useTranslator } from "@/hooks/use-translator";
import { AppButton, type AppButtonProps } from "./AppButton";
import { ButtonGroup } from "./ButtonGroup";
import { FailureNote } from "./FailureNote";
import { AppText } from "./AppText";

interface ConfirmationProps extends AppButtonProps {
  detail: string;
  failure?: unknown;
  onCancel: () => void;
}

/** What a sheet shows before something is lost for good. Lock the sheet while it is busy. */
export function Confirmation({
  detail,
  failure,
  onCancel,
  ...action
}: ConfirmationProps): ReactNode {
  const t = useTranslator();
  useDoubleTapGuard();
  return (
    <>
      <AppText>{detail}</AppText>
      <FailureNote failure={failure} />
      <ButtonGroup>
        <AppButton label={t("cancel")} disabled={action.isBusy} onPress={onCancel} />
        <AppButton weight="filled" tone="alert" {...action} />
      </ButtonGroup>
    </>
  );
}
