import { readSettings } from "@server/settings";
import { startServer } from "@server/start";

let instant = Date.parse("2027-01-15T19:20+01:00");

const { url } = await startServer({
  settings: readSettings({ PORT: "0", RATE_LIMIT: "0" }),
  clock: { now: () => instant++ },
  inMemory: true,
});
process.send(url);
process.on("disconnect", () => process.exit());
