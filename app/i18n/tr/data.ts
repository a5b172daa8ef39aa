import type { data as german } from "../de/data";
import type { TranslationOf } from "../types";

export const data: TranslationOf<typeof german> = {};
