import type {
  Invitation,
  IssuedCode,
  Member,
  InviteBody,
  MemberEditBody,
  SelfEditBody,
  Setup,
} from "@domain/schemas/accounts";
import { askServer } from "./client";

export const memberRequests = {
  readSelf: (): Promise<Member> => askServer("GET", "/members/me"),
  editSelf: (body: SelfEditBody): Promise<Member> => askServer("PATCH", "/members/me", body),
  readSetup: (): Promise<Setup> => askServer("GET", "/members/me/setup"),
  dismissSetup: (): Promise<void> => askServer("DELETE", "/members/me/setup"),
  list: (): Promise<Member[]> => askServer("GET", "/members"),
  invite: (body: InviteBody): Promise<Invitation> => askServer("POST", "/members", body),
  edit: (id: string, body: MemberEditBody): Promise<Member> =>
    askServer("PATCH", `/members/${id}`, body),
  issueCode: (id: string): Promise<IssuedCode> => askServer("POST", `/members/${id}/code`),
  remove: (id: string): Promise<void> => askServer("DELETE", `/members/${id}`),
};
