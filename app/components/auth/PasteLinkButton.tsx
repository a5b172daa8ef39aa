import { getStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { openJoinLink } from "@/actions/join-link";
import { AppButton } from "@/components/common/AppButton";
import { Callout } from "@/components/common/Callout";
import { useTranslator } from "@/hooks/use-translator";
import { reportFault } from "@/utils/faults";

export function PasteLinkButton(): ReactNode {
  const t = useTranslator();
  const [foundNone, setFoundNone] = useState(false);
  const paste = (): Promise<void> =>
    getStringAsync().then((text) => setFoundNone(!openJoinLink(text)), reportFault);
  return (
    <>
      <AppButton icon="link-outline" label={t("pasteLink")} onPress={paste} />
      {foundNone && <Callout tone="over" icon="link-outline" text={t("noLinkCopied")} />}
    </>
  );
}
