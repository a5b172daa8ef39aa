import type {
  AuthOptions,
  PasswordChangeBody,
  SignedIn,
  SignInBody,
  SignUpBody,
} from "@domain/schemas/accounts";
import { askServer } from "./client";

export const authRequests = {
  options: (address: string): Promise<AuthOptions> =>
    askServer("GET", "/auth/options", undefined, { as: { address } }),
  signUp: (body: SignUpBody): Promise<SignedIn> => askServer("POST", "/auth/signup", body),
  signIn: (body: SignInBody): Promise<SignedIn> => askServer("POST", "/auth/signin", body),
  replaceOwnPassword: (body: PasswordChangeBody): Promise<void> =>
    askServer("POST", "/auth/password", body),
};
