import type { de } from "./de";

type German = typeof de;

export type PhraseKey = keyof German;

export type TranslationOf<Phrases> = {
  [Key in keyof Phrases]: Phrases[Key] extends string ? string : { one: string; other: string };
};

type PlaceholdersIn<Phrase> = Phrase extends { other: infer Plural }
  ? "count" | PlaceholdersIn<Plural>
  : Phrase extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | PlaceholdersIn<Rest>
    : never;

export type PhraseValues<Key extends PhraseKey> = [PlaceholdersIn<German[Key]>] extends [never]
  ? []
  : [values: Record<PlaceholdersIn<German[Key]>, string | number>];
