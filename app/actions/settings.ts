import type { SelfEditBody } from "@domain/schemas/accounts";
import type { VenueEditBody } from "@domain/schemas/venue";
import { memberRequests } from "@/api/members";
import { venueRequests } from "@/api/venue";
import { requireSession } from "@/sync/session";

export async function saveVenue(changes: VenueEditBody): Promise<void> {
  const { account } = requireSession();
  account.acceptVenue(await venueRequests.edit(changes));
}

export async function saveSelf(changes: SelfEditBody): Promise<void> {
  await requireSession().account.acceptSelf(memberRequests.editSelf(changes));
}
