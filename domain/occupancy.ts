import { meaningOf } from "./statuses";
import { TABLE_TYPES, type Status, type TableType } from "./vocabulary";

export const CAPACITY_FIELD = {
  normal: "capacityNormal",
  okey: "capacityOkey",
  game: "capacityGame",
} as const satisfies Record<TableType, string>;

export type Capacities = Record<(typeof CAPACITY_FIELD)[TableType], number>;

interface Party {
  tableType: TableType;
  status: Status;
  partySize: number;
  leftAt?: string | null;
}

export interface TableLoad {
  capacity: number;
  occupied: number;
  arrived: number;
  expected: number;
  free: number;
  /** Tables booked past capacity. Above 0 is what the screens show in amber. */
  over: number;
  /** Null without a capacity. */
  percent: number | null;
}

export interface DayOccupancy {
  total: TableLoad;
  byType: Record<TableType, TableLoad>;
  overbookedTypes: TableType[];
  guests: number;
  /** Those who have arrived and not left. */
  guestsHere: number;
}

// Whole numbers throughout: in floating point, 23 / 40 * 100 falls just short of its half.
export function percentOf(occupied: number, capacity: number): number | null {
  return capacity === 0 ? null : Math.floor((200 * occupied + capacity) / (2 * capacity));
}

const hasArrived = (party: Party): boolean => meaningOf(party).isPresent;

const guestsOf = (parties: Party[]): number =>
  parties.reduce((sum, { partySize }) => sum + partySize, 0);

function loadOf(holding: Party[], capacity: number, isLimited: boolean): TableLoad {
  const occupied = holding.length;
  const arrived = holding.filter(hasArrived).length;
  return {
    capacity,
    occupied,
    arrived,
    expected: occupied - arrived,
    free: Math.max(0, capacity - occupied),
    over: isLimited ? Math.max(0, occupied - capacity) : 0,
    percent: percentOf(occupied, capacity),
  };
}

export function totalCapacityOf(capacities: Capacities): number {
  return TABLE_TYPES.reduce((sum, type) => sum + capacities[CAPACITY_FIELD[type]], 0);
}

export function occupancyOf(day: readonly Party[], capacities: Capacities): DayOccupancy {
  const holding = day.filter((party) => meaningOf(party).isCounted);
  const totalCapacity = totalCapacityOf(capacities);
  // While no capacity is set at all, nothing is over it.
  const isLimited = totalCapacity > 0;
  const loadOfType = (type: TableType): TableLoad =>
    loadOf(
      holding.filter(({ tableType }) => tableType === type),
      capacities[CAPACITY_FIELD[type]],
      isLimited
    );
  const byType = {
    normal: loadOfType("normal"),
    okey: loadOfType("okey"),
    game: loadOfType("game"),
  };
  return {
    total: loadOf(holding, totalCapacity, isLimited),
    byType,
    overbookedTypes: TABLE_TYPES.filter((type) => byType[type].over > 0),
    guests: guestsOf(holding),
    guestsHere: guestsOf(holding.filter((party) => hasArrived(party) && !party.leftAt)),
  };
}

interface Placement {
  date: string;
  tableType: TableType;
}

/** `occupancy` is the wanted day's. `stored` is the reservation under edit, if there is one. */
export function wouldOverbook(
  wanted: Placement,
  occupancy: DayOccupancy,
  stored?: Placement & { status: Status }
): boolean {
  if (occupancy.total.capacity === 0) return false;
  const staysPut = stored?.date === wanted.date && stored.tableType === wanted.tableType;
  if (stored && (staysPut || !meaningOf(stored).isCounted)) return false;
  return occupancy.byType[wanted.tableType].free === 0;
}
