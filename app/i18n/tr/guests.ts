import type { guests as german } from "../de/guests";
import type { TranslationOf } from "../types";

export const guests: TranslationOf<typeof german> = {};
