import { clsx } from "clsx";
import type { ReactNode } from "react";
import type { Status } from "@domain/vocabulary";
import { AppText } from "@/components/common/AppText";
import { useTranslator } from "@/hooks/use-translator";
import { STATUS_TONES } from "@/theme/symbols";
import { WASHES } from "@/theme/tones";

/** As wide as the longest label, so that a change of status moves nothing around it. */
export function StatusChip({ status }: { status: Status }): ReactNode {
  const t = useTranslator();
  const tone = STATUS_TONES[status];
  return (
    <AppText
      size="caption"
      weight="strong"
      ink={tone}
      className={clsx(
        "min-w-[6rem] overflow-hidden rounded-full px-2 py-1.5 text-center",
        WASHES[tone]
      )}
    >
      {t(`status_${status}`)}
    </AppText>
  );
}
