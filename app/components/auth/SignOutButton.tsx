import type { ReactNode } from "react";
import { signOut } from "@/actions/session";
import { AppButton } from "@/components/common/AppButton";
import { useTranslator } from "@/hooks/use-translator";

export function SignOutButton(): ReactNode {
  const t = useTranslator();
  return <AppButton tone="alert" icon="log-out-outline" label={t("signOut")} onPress={signOut} />;
}
