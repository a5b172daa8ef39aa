import type { Member, MemberEditBody } from "@domain/schemas/accounts";
import { memberRequests } from "@/api/members";
import { queryClient, refreshReads } from "@/sync/server-reads";

function changingTeam<Args extends unknown[], Reply>(
  request: (...args: Args) => Promise<Reply>
): (...args: Args) => Promise<Reply> {
  return (...args) => request(...args).finally(() => void refreshReads(["team"]));
}

async function editMember(id: string, changes: MemberEditBody): Promise<void> {
  const saved = await memberRequests.edit(id, changes);
  queryClient.setQueryData<Member[]>(["team"], (members) =>
    members?.map((member) => (member.id === id ? saved : member))
  );
}

/** The team is never kept on the device: only an admin may see it, and only while they are one. */
export const team = {
  list: memberRequests.list,
  issueCode: memberRequests.issueCode,
  invite: changingTeam(memberRequests.invite),
  edit: changingTeam(editMember),
  remove: changingTeam(memberRequests.remove),
};
