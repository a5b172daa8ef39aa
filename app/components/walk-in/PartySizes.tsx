import { clsx } from "clsx";
import type { ReactNode } from "react";
import { PARTY_SIZE } from "@domain/limits";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useOffline } from "@/hooks/use-offline";
import { useTranslator } from "@/hooks/use-translator";

const SIZES = Array.from({ length: PARTY_SIZE.max }, (_, index) => index + 1);

export function PartySizes({ onChoose }: { onChoose: (size: number) => void }): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  return (
    <Box className={clsx("flex-row flex-wrap gap-1.5", offline && "opacity-40")}>
      {SIZES.map((size) => (
        <Tappable
          key={size}
          testID={`walk-in-size-${size}`}
          aria-label={t("people", { count: size })}
          isEager
          disabled={offline}
          onPress={() => onChoose(size)}
          className="grow basis-[17%] items-center justify-center rounded-field border border-divider bg-well py-3"
        >
          <AppText figure size="heading" weight="heavy">
            {size}
          </AppText>
        </Tappable>
      ))}
    </Box>
  );
}
