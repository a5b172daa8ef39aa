import { memberRequests } from "@/api/members";
import { refreshReads } from "@/sync/server-reads";

function changingTeam<Args extends unknown[], Reply>(
  request: (...args: Args) => Promise<Reply>
): (...args: Args) => Promise<Reply> {
  return (...args) => request(...args).finally(() => void refreshReads(["team"]));
}

/** The team is never kept on the device: only an admin may see it, and only while they are one. */
export const team = {
  list: memberRequests.list,
  issueCode: memberRequests.issueCode,
  invite: changingTeam(memberRequests.invite),
  edit: changingTeam(memberRequests.edit),
  remove: changingTeam(memberRequests.remove),
};
