import { clsx } from "clsx";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslator } from "@/hooks/use-translator";
import { AppButton } from "./AppButton";
import { Box } from "./Elements";
import { AppText } from "./AppText";

export interface TopBarProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onBack?: () => void;
}

export function TopBar({ title, subtitle, onBack, children }: TopBarProps): ReactNode {
  const t = useTranslator();
  const isAlone = !children && !onBack;
  return (
    <Box
      className={clsx(
        "flex-row flex-wrap items-center justify-end px-3",
        isAlone ? "py-1.5" : "py-1"
      )}
    >
      {onBack && (
        <Box className="-ml-3">
          <AppButton
            iconOnly
            icon="chevron-back"
            weight="bare"
            label={t("back")}
            onPress={onBack}
          />
        </Box>
      )}
      <Box className="min-h-touch shrink grow basis-[6rem] justify-center">
        <AppText role="heading" aria-level={1} size={isAlone ? "title" : "heading"} weight="heavy">
          {title}
        </AppText>
        {subtitle && (
          <AppText size="label" ink="quiet">
            {subtitle}
          </AppText>
        )}
      </Box>
      <Box className="flex-row">{children}</Box>
    </Box>
  );
}
