import type { SignedIn, SignInBody, SignUpBody } from "@domain/schemas/accounts";
import { askServer } from "./client";

export const authRequests = {
  signUp: (body: SignUpBody): Promise<SignedIn> => askServer("POST", "/auth/signup", body),
  signIn: (body: SignInBody): Promise<SignedIn> => askServer("POST", "/auth/signin", body),
  signOut: (): Promise<void> => askServer("POST", "/auth/signout"),
};
