import { askServer, type ServerAccess } from "./client";

export const requestSignOut = (as: ServerAccess): Promise<void> =>
  askServer("POST", "/auth/signout", undefined, { as });
