import type { ReactNode } from "react";
import type { Attempt } from "@/hooks/use-attempt";
import { useTranslator } from "@/hooks/use-translator";
import { Box } from "./Elements";
import { Glyph } from "./Glyph";
import { Spinner } from "./Spinner";
import { Words } from "./Words";

export function SavedMark({
  isBusy,
  hasSucceeded,
}: Pick<Attempt, "isBusy" | "hasSucceeded">): ReactNode {
  const t = useTranslator();
  if (!hasSucceeded) return isBusy && <Spinner />;
  return (
    <Box role="status" className="flex-row items-center gap-1">
      <Glyph name="checkmark" size="small" ink="good" />
      <Words size="label" weight="strong" ink="good">
        {t("saved")}
      </Words>
    </Box>
  );
}
