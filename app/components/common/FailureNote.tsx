import type { ReactNode } from "react";
import { useTranslator } from "@/hooks/use-translator";
import { useWriteOutcome } from "@/hooks/use-write-outcome";
import { failureText } from "@/i18n/problem-text";
import { AppButton } from "./AppButton";
import { Callout } from "./Callout";

export function FailureNote({
  failure,
  onRetry,
}: {
  failure: unknown;
  onRetry?: () => void;
}): ReactNode {
  const t = useTranslator();
  const outcome = useWriteOutcome(failure);
  if (!failure) return null;
  if (outcome === "saved")
    return <Callout tone="good" icon="checkmark" text={t("write_wasSaved")} />;
  if (outcome === "unsure")
    return <Callout tone="over" icon="cloud-offline-outline" text={failureText(t, failure)} />;
  return (
    <Callout
      tone="alert"
      icon="alert-circle"
      text={outcome ? t("write_wasNotSaved") : failureText(t, failure)}
    >
      {onRetry && <AppButton label={t("retry")} onPress={onRetry} />}
    </Callout>
  );
}
