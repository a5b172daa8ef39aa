import type { ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { ButtonGroup } from "@/components/common/ButtonGroup";
import type { VenueSaving } from "@/components/tables/VenueEditSheet";
import { useTranslator } from "@/hooks/use-translator";

interface SaveOrDeleteProps extends Omit<VenueSaving, "save"> {
  isValid: boolean;
  onSave: () => void;
  onDelete?: () => void;
}

export function SaveOrDelete({
  isValid,
  isBusy,
  disabled,
  onSave,
  onDelete,
}: SaveOrDeleteProps): ReactNode {
  const t = useTranslator();
  return (
    <ButtonGroup>
      {onDelete && (
        <AppButton tone="alert" label={t("delete")} disabled={disabled} onPress={onDelete} />
      )}
      <AppButton
        weight="filled"
        label={t("save")}
        isBusy={isBusy}
        disabled={disabled || !isValid}
        onPress={onSave}
      />
    </ButtonGroup>
  );
}
