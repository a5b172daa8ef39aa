import { execFileSync, fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

const APP = join(__dirname, "../..");

// Jest's phone environment can't load the server, so it runs beside it until Jest ends.
async function startServer() {
  const server = fork(join(__dirname, "friday-server.mts"), {
    cwd: join(APP, ".."),
    execArgv: ["--import", "tsx"],
  });
  const [url] = await Promise.race([once(server, "message"), once(server, "exit")]);
  server.unref();
  server.channel.unref();
  return url;
}

function compileStyles(platform) {
  const tailwind = [require.resolve("tailwindcss/lib/cli"), "--input", "theme/global.css"];
  const env = { ...process.env, NATIVEWIND_OS: platform };
  return execFileSync(process.execPath, tailwind, { cwd: APP, env, stdio: "pipe" });
}

export default async function beforeNativeTests() {
  process.env.EXPO_PUBLIC_API_URL = await startServer();
  for (const platform of ["ios", "android"]) {
    process.env[`STYLES_${platform}`] = compileStyles(platform);
  }
}
