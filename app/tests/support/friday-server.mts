import { FRIDAY_EVENING, TestServer } from "@testing/server";

const server = new TestServer(FRIDAY_EVENING);
await server.start();
process.send(server.url);
process.on("disconnect", () => server.dispose().then(() => process.exit()));
