import type { Api } from "@server/http/api";
import type { Context } from "@server/services/context";

export function dataRoutes(_api: Api, _context: Context): void {}
