export const TABLE_TYPES = ["normal", "okey", "game"] as const;
export type TableType = (typeof TABLE_TYPES)[number];

export const STATUSES = ["not_arrived", "arrived", "cancelled"] as const;
export type Status = (typeof STATUSES)[number];

export const MEMBER_ROLES = ["admin", "coadmin", "staff"] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const MEMBER_STATUSES = ["invited", "active", "removed"] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const REMINDER_KINDS = ["reminder30", "reminder15"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type NotificationKind = "new" | "cancelled" | ReminderKind;
