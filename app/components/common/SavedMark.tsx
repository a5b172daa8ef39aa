import type { ReactNode } from "react";
import type { Attempt } from "@/hooks/use-attempt";
import { useTranslator } from "@/hooks/use-translator";
import { Box } from "./Elements";
import { AppIcon } from "./AppIcon";
import { Spinner } from "./Spinner";
import { AppText } from "./AppText";

export function SavedMark({
  isBusy,
  hasSucceeded,
}: Pick<Attempt, "isBusy" | "hasSucceeded">): ReactNode {
  const t = useTranslator();
  if (!hasSucceeded) return isBusy && <Spinner />;
  return (
    <Box role="status" className="flex-row items-center gap-1">
      <AppIcon name="checkmark" size="small" ink="good" />
      <AppText size="label" weight="strong" ink="good">
        {t("saved")}
      </AppText>
    </Box>
  );
}
