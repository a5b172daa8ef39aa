import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { writeJoinLink } from "@domain/join-link";
import { CODE_VALID_DAYS } from "@domain/limits";
import { AppButton, type AppButtonProps } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Box } from "@/components/common/Elements";
import { useTranslator } from "@/hooks/use-translator";
import { shareLink } from "@/services/link-sharing";
import { CAN_CHOOSE_SERVER, DEFAULT_SERVER } from "@/services/server-default";
import { usePreferences } from "@/stores/preferences";
import { useSession } from "@/stores/session";
import { reportFault } from "@/utils/faults";
import { QrCode } from "./QrCode";

const THIS_MACHINE = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/;

interface CopyButtonProps extends Pick<AppButtonProps, "label" | "weight"> {
  text: string;
  copiedLabel: string;
}

function CopyButton({ text, label, copiedLabel, weight }: CopyButtonProps): ReactNode {
  const t = useTranslator();
  const [isCopied, setCopied] = useState<boolean>();
  return (
    <AppButton
      weight={weight}
      icon={isCopied ? "checkmark" : "copy-outline"}
      label={isCopied === undefined ? label : isCopied ? copiedLabel : t("notCopied")}
      onPress={() => setStringAsync(text).then(setCopied, reportFault)}
    />
  );
}

/** Three ways to pass one code on: to scan, to send, and to read out. */
export function OneTimeCode({ code, email }: { code: string; email: string }): ReactNode {
  const t = useTranslator();
  const venue = useSession((session) => session.venue?.name);
  const chosenServer = usePreferences(({ serverAddress }) => serverAddress);
  const address = CAN_CHOOSE_SERVER ? chosenServer : DEFAULT_SERVER;
  const link = writeJoinLink({ address, email, code, venue });
  return (
    <>
      <QrCode text={link} label={t("qrCode")} />
      <AppText size="label" ink="quiet" className="text-center">
        {t("codeDetail", { email, days: CODE_VALID_DAYS })}
      </AppText>
      {THIS_MACHINE.test(address) && <Callout tone="over" icon="warning" text={t("localLink")} />}
      <Box className="flex-row flex-wrap items-center justify-between gap-2 rounded-field bg-quiet-wash p-2 pl-3">
        <AppText testID="one-time-code" selectable size="heading" weight="heavy">
          {code}
        </AppText>
        <CopyButton text={code} label={t("copy")} copiedLabel={t("copied")} />
      </Box>
      <CopyButton
        weight={shareLink ? "outlined" : "filled"}
        text={link}
        label={t("copyLink")}
        copiedLabel={t("linkCopied")}
      />
      {shareLink && (
        <AppButton
          weight="filled"
          icon="share-outline"
          label={t("shareLink")}
          onPress={() => shareLink?.(link).catch(reportFault)}
        />
      )}
    </>
  );
}
