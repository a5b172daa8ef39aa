import type { Kysely } from "kysely";
import type { BookingTables } from "./bookings";
import type { ImportTables } from "./imports";
import type { TeamTables } from "./team";

export * from "./bookings";
export * from "./imports";
export * from "./rows";
export * from "./team";

export interface Tables extends TeamTables, BookingTables, ImportTables {}

export type Db = Kysely<Tables>;
