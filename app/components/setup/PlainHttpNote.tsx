import type { ReactNode } from "react";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { useTranslator } from "@/hooks/use-translator";
import { readInstallation } from "@/services/installation";

export function PlainHttpNote(): ReactNode {
  const t = useTranslator();
  if (readInstallation().isSecure) return null;
  return (
    <Callout tone="over" icon="warning" text={t("plainHttp")}>
      <AppText size="label">{t("plainHttpCosts")}</AppText>
      <AppText size="label">{t("plainHttpRemedy")}</AppText>
    </Callout>
  );
}
