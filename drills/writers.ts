import assert from "node:assert/strict";
import type { Reservation } from "@domain/schemas/records";
import type { SignedInClient } from "@testing/client";
import { realTomorrow } from "@testing/fixtures";

const WRITERS = 16;

/** What the server has said is done. */
export class Answers {
  count = 0;
  readonly latest = new Map<string, Reservation>();
  readonly statusChanges: Reservation[] = [];
  readonly deleted = new Set<string>();
}

async function liveOneReservation(
  client: SignedInClient,
  answers: Answers,
  round: number
): Promise<void> {
  const noted = (reservation: Reservation): Reservation => {
    answers.count++;
    answers.latest.set(reservation.id, reservation);
    return reservation;
  };
  const reservation = noted(await client.book({ date: realTomorrow() }));
  for (const status of ["arrived", "cancelled", "not_arrived", "arrived"] as const) {
    answers.statusChanges.push(noted(await client.setStatus(reservation, status)));
  }
  noted(await client.edit(reservation, { note: `Round ${round}` }));
  if (round % 3 !== 0) return;
  // Until the deletion is answered, both outcomes are right.
  answers.latest.delete(reservation.id);
  await client.remove(reservation);
  answers.count++;
  answers.deleted.add(reservation.id);
}

/** Creates, moves, edits and deletes from many connections, until the server is gone. */
export async function writeUntilCutOff(client: SignedInClient, answers: Answers): Promise<void> {
  async function write(): Promise<void> {
    try {
      for (let round = 0; ; round++) await liveOneReservation(client, answers, round);
    } catch (error) {
      // That is how fetch reports a lost connection. A refusal is a plain Error.
      assert(error instanceof TypeError, error as Error);
    }
  }
  await Promise.all(Array.from({ length: WRITERS }, write));
}
