import type { ReactNode } from "react";
import { useTranslator } from "@/hooks/use-translator";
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
  if (!failure) return null;
  return (
    <Callout tone="alert" icon="alert-circle" text={failureText(t, failure)}>
      {onRetry && <AppButton label={t("retry")} onPress={onRetry} />}
    </Callout>
  );
}
