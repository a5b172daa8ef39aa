import type { ReactNode } from "react";
import { useTranslator } from "@/hooks/use-translator";
import { Action, type ActionProps } from "./Action";
import { ActionGroup } from "./ActionGroup";
import { FailureNote } from "./FailureNote";
import { Words } from "./Words";

interface ConfirmationProps extends ActionProps {
  detail: string;
  failure?: unknown;
  onCancel: () => void;
}

/** What a sheet shows before something is lost for good. */
export function Confirmation({
  detail,
  failure,
  onCancel,
  ...action
}: ConfirmationProps): ReactNode {
  const t = useTranslator();
  return (
    <>
      <Words>{detail}</Words>
      <FailureNote failure={failure} />
      <ActionGroup>
        <Action label={t("cancel")} onPress={onCancel} />
        <Action weight="filled" tone="alert" {...action} />
      </ActionGroup>
    </>
  );
}
