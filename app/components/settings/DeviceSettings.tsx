import type { ReactNode } from "react";
import { Panel } from "@/components/common/Panel";
import { Segments } from "@/components/common/Segments";
import { useTranslator } from "@/hooks/use-translator";
import { LANGUAGES } from "@/i18n/translator";
import { usePreferences } from "@/stores/preferences";
import { choosePreferences } from "@/actions/preferences";

const OWN_NAMES = { de: "Deutsch", tr: "Türkçe" };
const THEMES = ["light", "dark", "system"] as const;

export function LanguageChoice(): ReactNode {
  const t = useTranslator();
  return (
    <Segments
      label={t("language")}
      options={LANGUAGES}
      value={t.language}
      onChange={(language) => choosePreferences({ language })}
      nameOf={(language) => OWN_NAMES[language]}
    />
  );
}

export function DeviceSettings(): ReactNode {
  const t = useTranslator();
  const chosenTheme = usePreferences(({ theme }) => theme);
  return (
    <Panel>
      <LanguageChoice />
      <Segments
        label={t("theme")}
        options={THEMES}
        value={chosenTheme}
        onChange={(theme) => choosePreferences({ theme })}
        nameOf={(theme) => t(`theme_${theme}`)}
      />
    </Panel>
  );
}
