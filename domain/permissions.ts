import { MEMBER_ROLES, type MemberRole } from "./vocabulary";

const GRANTS = {
  readVenue: MEMBER_ROLES,
  readReservations: MEMBER_ROLES,
  editSelf: MEMBER_ROLES,
  editReservations: ["admin", "coadmin"],
  seeNotificationToggles: ["admin", "coadmin"],
  editVenue: ["admin"],
  /** Import, export, the review, erasing guests, and the state of the backups. */
  manageData: ["admin"],
  editTeam: ["admin"],
} satisfies Record<string, readonly MemberRole[]>;

export type Permission = keyof typeof GRANTS;

export function may(role: MemberRole, permission: Permission): boolean {
  const granted: readonly MemberRole[] = GRANTS[permission];
  return granted.includes(role);
}
