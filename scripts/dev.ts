import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { spawnExpo } from "./expo";

const port = process.env.PORT ?? "3000";
const wifi = Object.values(networkInterfaces())
  .flat()
  .find((link) => link?.family === "IPv4" && !link.internal);
const address = process.env.EXPO_PUBLIC_API_URL ?? `http://${wifi?.address ?? "localhost"}:${port}`;

console.log(`The app will use the demo server at ${address}. EXPO_PUBLIC_API_URL sets another.`);

const children = [
  spawn(process.execPath, ["--import", "tsx", "server/lounge.ts", "demo"], {
    stdio: ["ignore", "inherit", "inherit"],
    env: { HOST: "0.0.0.0", ...process.env, PORT: port },
  }),
  spawnExpo(["start"], { EXPO_PUBLIC_API_URL: address }, "inherit"),
];

const stopAll = (): void => children.forEach((child) => child.kill());
process.on("SIGINT", stopAll).on("SIGTERM", stopAll);
for (const child of children) {
  child.on("exit", (status) => {
    process.exitCode ||= status ?? 0;
    stopAll();
  });
}
