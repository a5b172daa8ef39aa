import type { Member } from "@domain/schemas/accounts";
import type { Venue } from "@domain/schemas/records";
import { memberRequests } from "@/api/members";
import { venueRequests } from "@/api/venue";
import { useSession } from "@/stores/session";
import { isEqual } from "@/utils/is-equal";

/** Keeps the signed-in member and their venue equal to the server's. */
export class Account {
  private selfRequests = 0;
  private latestAccepted = 0;

  acceptVenue(venue: Venue): void {
    const known = useSession.getState().venue;
    if (known && venue.version > known.version) useSession.setState({ venue });
  }

  async refreshVenue(): Promise<void> {
    const known = useSession.getState().venue;
    const venue = await venueRequests.read();
    // With nothing heard meanwhile even a lower version is right: a backup was restored.
    const isLatestWord = useSession.getState().venue === known;
    if (isLatestWord && !isEqual(venue, known)) useSession.setState({ venue });
    else this.acceptVenue(venue);
  }

  /** A member has no version, so the reply to the latest request counts. */
  async acceptSelf(reply: Promise<Member>): Promise<void> {
    const number = ++this.selfRequests;
    const member = await reply;
    if (number < this.latestAccepted) return;
    this.latestAccepted = number;
    if (!isEqual(member, useSession.getState().member)) useSession.setState({ member });
  }

  refreshSelf(): Promise<void> {
    return this.acceptSelf(memberRequests.readSelf());
  }
}
