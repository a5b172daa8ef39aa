import { openURL } from "expo-linking";
import { useEffect, useState, type ReactNode } from "react";
import { AppButton } from "@/components/common/AppButton";
import { AppText } from "@/components/common/AppText";
import { Callout } from "@/components/common/Callout";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { useTranslator } from "@/hooks/use-translator";
import { usePreferences } from "@/stores/preferences";

interface InBrowserProps {
  title: string;
  path: string;
  onBack: () => void;
}

/** Files and printing are the browser's, so a phone opens the same page of the web app. */
export function InBrowser({ title, path, onBack }: InBrowserProps): ReactNode {
  const t = useTranslator();
  const address = usePreferences(({ serverAddress }) => serverAddress) + path;
  const [tries, setTries] = useState(0);
  const [failedTry, setFailedTry] = useState<number>();

  useEffect(() => {
    openURL(address).catch(() => setFailedTry(tries));
  }, [address, tries]);

  return (
    <ScrollingPage title={title} onBack={onBack}>
      <Panel>
        <AppText>{t("dataInBrowser")}</AppText>
        {failedTry === tries && (
          <Callout tone="alert" icon="alert-circle" text={t("dataNoBrowser", { address })} />
        )}
        <AppButton
          weight="filled"
          icon="open-outline"
          label={t("dataOpenBrowser")}
          onPress={() => setTries(tries + 1)}
        />
      </Panel>
    </ScrollingPage>
  );
}
