import type { backups as german } from "../de/backups";
import type { TranslationOf } from "../types";

export const backups: TranslationOf<typeof german> = {};
