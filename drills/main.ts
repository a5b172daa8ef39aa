import { parseArgs } from "node:util";
import { backupDrill } from "./backup";
import { caddyDrill } from "./caddy";
import { installDrill } from "./install";
import { killDrill } from "./kill";
import { damagedDrill, missingDrill } from "./lost-database";
import { lostEventDrill } from "./lost-event";
import { malformedDrill } from "./malformed";
import { nginxDrill } from "./nginx";
import { unreadDrill } from "./unread";

/** Each throws on a fault, and otherwise says what it saw. */
const DRILLS: Record<string, (isQuick: boolean) => Promise<string>> = {
  kill: (isQuick) => killDrill(isQuick ? 8 : 100),
  malformed: (isQuick) => malformedDrill(isQuick ? 2000 : 20_000),
  backup: (isQuick) => backupDrill(isQuick ? 1 : 5),
  damaged: (isQuick) => damagedDrill(isQuick ? 2 : 40),
  missing: missingDrill,
  "lost-event": lostEventDrill,
  unread: (isQuick) => unreadDrill(isQuick ? 12 : 50),
  install: installDrill,
  caddy: caddyDrill,
  nginx: nginxDrill,
};

const { values, positionals } = parseArgs({
  options: { quick: { type: "boolean", default: false } },
  allowPositionals: true,
});

for (const name of positionals.length > 0 ? positionals : Object.keys(DRILLS)) {
  const drill = DRILLS[name];
  if (!drill) throw new Error(`No drill "${name}". There are: ${Object.keys(DRILLS).join(", ")}.`);
  console.log(`${name}: ${await drill(values.quick)}`);
}
