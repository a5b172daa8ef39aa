import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { openVenueAt, SignedInClient } from "@testing/client";
import { serveBuilt, throwawayFolder, until } from "@testing/processes";
import { auditDatabase } from "./audit";
import { Answers, writeUntilCutOff } from "./writers";

export async function killDrill(kills: number): Promise<string> {
  const dataDir = throwawayFolder();
  const answers = new Answers();
  let server = await serveBuilt(dataDir);
  const owner = await openVenueAt(server.url);

  for (const delayMs of fc.sample(fc.noBias(fc.nat(500)), { seed: 9, numRuns: kills })) {
    const before = answers.count;
    const writing = writeUntilCutOff(new SignedInClient(server.url, owner), answers);
    await until(() => answers.count > before);
    await sleep(delayMs);
    await Promise.all([server.stop("SIGKILL"), writing]);
    server = await serveBuilt(dataDir);
    auditDatabase(dataDir, answers);
  }
  await server.stop();
  return `${kills} kills, ${answers.count} answered writes, none lost, no status without history`;
}
