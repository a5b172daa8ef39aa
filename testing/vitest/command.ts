import { expect, onTestFinished } from "vitest";
import { Client } from "@testing/client";
import { launch, launchServer, LOUNGE_FROM_SOURCE } from "@testing/processes";

export async function runLounge(args, variables) {
  const program = launch([...LOUNGE_FROM_SOURCE, ...args], { PORT: "0", ...variables });
  onTestFinished(() => program.stop("SIGKILL"));
  return { exitCode: await program.ended, output: program.output().trim() };
}

export async function serveLounge(variables, command) {
  const server = await launchServer(LOUNGE_FROM_SOURCE, variables, command);
  onTestFinished(() => server.stop("SIGKILL"));
  return { ...server, nobody: new Client(server.url) };
}

/** The result of a command that ends with one line. */
export const failure = (line) => ({
  exitCode: 1,
  output: expect.stringMatching(new RegExp(`^.*${line}.*$`)),
});
