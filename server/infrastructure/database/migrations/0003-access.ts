import type { Migration } from "kysely";

export const access: Migration = { async up() {} };
