import { may, type Permission } from "@domain/permissions";
import { useSession } from "@/stores/session";

export function usePermission(permission: Permission): boolean {
  return useSession(({ member }) => member !== undefined && may(member.role, permission));
}
