import assert from "node:assert/strict";
import { join } from "node:path";
import { openVenueAt, SignedInClient } from "@testing/client";
import { realTomorrow } from "@testing/fixtures";
import { runBuilt, serveBuilt, throwawayFolder, until } from "@testing/processes";
import { auditDatabase } from "./audit";
import { Answers, writeUntilCutOff } from "./writers";

const WRITES_BETWEEN_BACKUPS = 3000;

export async function backupDrill(rounds: number): Promise<string> {
  const dataDir = throwawayFolder();
  const server = await serveBuilt(dataDir);
  const owner = await openVenueAt(server.url);
  const answers = new Answers();
  const writing = writeUntilCutOff(owner, answers);
  const backups = [];
  let writesMeanwhile = 0;

  for (let round = 1; round <= rounds; round++) {
    await until(() => answers.count > round * WRITES_BETWEEN_BACKUPS);
    const backup = { file: join(dataDir, `${round}.db`), promised: structuredClone(answers) };
    await runBuilt(dataDir, "backup", backup.file);
    writesMeanwhile += answers.count - backup.promised.count;
    backups.push(backup);
  }
  await Promise.all([server.stop("SIGKILL"), writing]);

  for (const { file, promised } of backups) {
    // These were deleted later, perhaps before the copy began.
    for (const id of promised.latest.keys())
      if (!answers.latest.has(id)) promised.latest.delete(id);
    await runBuilt(dataDir, "restore", file);
    const restored = await serveBuilt(dataDir);
    auditDatabase(dataDir, promised);
    const served = await new SignedInClient(restored.url, owner).list(realTomorrow());
    assert(served.length > 0);
    await restored.stop();
  }
  return `${rounds} taken during ${writesMeanwhile} writes, each restored whole and consistent`;
}
