import { I18n } from "i18n-js";
import { PHRASES } from "./phrases";
import type { PhraseKey, PhraseValues } from "./types";

export const LANGUAGES = ["de", "tr"] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Translator {
  <Key extends PhraseKey>(key: Key, ...values: PhraseValues<Key>): string;
  language: Language;
}

/** Always gets whole sets, which the library would copy phrase by phrase as the app starts. */
class Phrasebook extends I18n {
  override store(phrases: Record<Language, object>): void {
    this.translations = phrases;
  }
}

const i18n = new Phrasebook(PHRASES);

// German and Turkish share this rule.
i18n.pluralization.register("default", (_, count) => [Number(count) === 1 ? "one" : "other"]);

// The library fills placeholders one after another, and so would fill one inside a guest's name.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

export function replacePhrases(phrases: Record<Language, object>): void {
  i18n.store(phrases);
}

function translatorFor(language: Language): Translator {
  // A switch of day asks for a hundred phrases, most of them without values.
  const plain: Record<string, string> = {};
  const translate = (key: string, values?: object): string =>
    values
      ? i18n.t(key, { ...values, locale: language })
      : (plain[key] ??= i18n.t(key, { locale: language }));
  return Object.assign(translate, { language }) as Translator;
}

export const TRANSLATORS: Record<Language, Translator> = {
  de: translatorFor("de"),
  tr: translatorFor("tr"),
};
