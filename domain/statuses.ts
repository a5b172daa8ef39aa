import { STATUSES, type Status } from "./vocabulary";

export interface StatusMeaning {
  /** In the day's occupancy, and so for the calendar's dot. */
  isCounted: boolean;
  /** By the clock, for its stay. */
  holdsTable: boolean;
  /** In the room: it holds its table past its stay, and is a visit. */
  isPresent: boolean;
  /** It can be next, late, and in the end a no-show. */
  isAwaited: boolean;
  isReminded: boolean;
  /** The team is notified when it gets this status, and its row is muted. */
  isCalledOff: boolean;
}

const MEANINGS: Record<Status, StatusMeaning> = {
  not_arrived: {
    isCounted: true,
    holdsTable: true,
    isPresent: false,
    isAwaited: true,
    isReminded: true,
    isCalledOff: false,
  },
  arrived: {
    isCounted: true,
    holdsTable: true,
    isPresent: true,
    isAwaited: false,
    isReminded: true,
    isCalledOff: false,
  },
  cancelled: {
    isCounted: false,
    holdsTable: false,
    isPresent: false,
    isAwaited: false,
    isReminded: false,
    isCalledOff: true,
  },
};

export const meaningOf = ({ status }: { status: Status }): StatusMeaning => MEANINGS[status];

/** For a query. */
export function statusesThat(meaning: keyof StatusMeaning): Status[] {
  return STATUSES.filter((status) => MEANINGS[status][meaning]);
}
