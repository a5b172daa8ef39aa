import type { Migration } from "kysely";

export const guests: Migration = { async up() {} };
