import { useState, type ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { Sheet } from "@/components/common/Sheet";
import { useTranslator } from "@/hooks/use-translator";
import { readInstallation } from "@/services/installation";
import { reportFault } from "@/utils/faults";

const STEPS = [1, 2, 3] as const;

export function InstallSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const [{ isInstalled, isSecure, device, install }] = useState(readInstallation);
  return (
    <Sheet title={t("installApp")} onClose={onClose}>
      {isSecure ? (
        <AppText>{t(isInstalled ? "alreadyInstalled" : "installLead")}</AppText>
      ) : (
        <Callout tone="over" icon="warning" text={t("installNeedsHttps")} />
      )}
      {!isInstalled &&
        STEPS.map((step) => (
          <Box key={step} className="flex-row items-center gap-3">
            <Box className="min-h-8 min-w-8 items-center justify-center rounded-full bg-accent-wash">
              <AppText figure weight="heavy" ink="accent">
                {step}
              </AppText>
            </Box>
            <AppText className="flex-1">{t(`install_${device}${step}`)}</AppText>
          </Box>
        ))}
      {install && (
        <AppButton
          weight="filled"
          icon="download-outline"
          label={t("installNow")}
          onPress={() => install().then(onClose, reportFault)}
        />
      )}
    </Sheet>
  );
}
