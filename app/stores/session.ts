import { create } from "zustand";
import { shallow } from "zustand/shallow";
import type { Venue } from "@domain/schemas/records";
import type { Member, SignedIn, SelfEditBody } from "@domain/schemas/accounts";
import type { VenueEditBody } from "@domain/schemas/venue";
import { memberRequests } from "@/api/members";
import { venueRequests } from "@/api/venue";

interface SessionState extends Partial<SignedIn> {
  /** The server ended the last sign-in, not the user. */
  wasEnded?: boolean;
}

export const useSession = create<SessionState>(() => ({}));

// TEMPORARY, until their callers import actions/settings.
function acceptVenue(venue: Venue): void {
  if (venue.version > (useSession.getState().venue?.version ?? 0)) useSession.setState({ venue });
}

export async function saveVenue(changes: VenueEditBody): Promise<void> {
  acceptVenue(await venueRequests.edit(changes));
}

let selfRequests = 0;
let latestAccepted = 0;

async function acceptSelf(reply: Promise<Member>): Promise<void> {
  const number = ++selfRequests;
  const member = await reply;
  if (number < latestAccepted) return;
  latestAccepted = number;
  if (!shallow(member, useSession.getState().member)) useSession.setState({ member });
}

export const saveSelf = (changes: SelfEditBody): Promise<void> =>
  acceptSelf(memberRequests.editSelf(changes));
