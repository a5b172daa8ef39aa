import type { ReactNode } from "react";
import { useTranslator } from "@/hooks/use-translator";
import { failureText } from "@/i18n/problem-text";
import { Action } from "./Action";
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
    <Callout tone="alert" glyph="alert-circle" text={failureText(t, failure)}>
      {onRetry && <Action label={t("retry")} onPress={onRetry} />}
    </Callout>
  );
}
