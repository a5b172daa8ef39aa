import assert from "node:assert/strict";
import type { Reservation } from "@domain/schemas/records";
import { realTomorrow } from "@server/tests/support/client";
import type { Desk } from "../e2e/support/desk";

const WRITERS = 16;

/** What the server has said is done. */
export class Answers {
  count = 0;
  readonly latest = new Map<string, Reservation>();
  readonly statusChanges: Reservation[] = [];
  readonly deleted = new Set<string>();
}

async function liveOneReservation(desk: Desk, answers: Answers, round: number): Promise<void> {
  const noted = (reservation: Reservation): Reservation => {
    answers.count++;
    answers.latest.set(reservation.id, reservation);
    return reservation;
  };
  const reservation = noted(await desk.book({ date: realTomorrow() }));
  for (const status of ["arrived", "cancelled", "not_arrived", "arrived"] as const) {
    answers.statusChanges.push(noted(await desk.setStatus(reservation, status)));
  }
  noted(await desk.edit(reservation, { note: `Round ${round}` }));
  if (round % 3 !== 0) return;
  // Until the deletion is answered, both outcomes are right.
  answers.latest.delete(reservation.id);
  await desk.remove(reservation);
  answers.count++;
  answers.deleted.add(reservation.id);
}

/** Creates, moves, edits and deletes from many connections, until the server is gone. */
export async function writeUntilCutOff(desk: Desk, answers: Answers): Promise<void> {
  async function write(): Promise<void> {
    try {
      for (let round = 0; ; round++) await liveOneReservation(desk, answers, round);
    } catch (error) {
      // That is how fetch reports a lost connection. A refusal is a plain Error.
      assert(error instanceof TypeError, error as Error);
    }
  }
  await Promise.all(Array.from({ length: WRITERS }, write));
}
