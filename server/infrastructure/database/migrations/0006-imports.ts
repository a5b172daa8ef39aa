import type { Migration } from "kysely";

export const imports: Migration = { async up() {} };
