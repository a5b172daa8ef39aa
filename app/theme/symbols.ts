import type { Status, TableType } from "@domain/vocabulary";
import type { Tone } from "./tones";

export const TABLE_ICONS = {
  normal: "cafe-outline",
  okey: "okey-rack",
  game: "game-controller-outline",
} as const satisfies Record<TableType, string>;

export const STATUS_TONES: Record<Status, Tone> = {
  not_arrived: "alert",
  arrived: "good",
  cancelled: "quiet",
};
