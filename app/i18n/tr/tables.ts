import type { tables as german } from "../de/tables";
import type { TranslationOf } from "../types";

export const tables: TranslationOf<typeof german> = {};
