import http, { type IncomingMessage } from "node:http";
import https from "node:https";
import { codeOfError } from "@server/operator-error";
import { advice, fault, ok, type Finding } from "./findings";

const PATIENCE_MS = 10_000;
const OWN_MACHINE = ["localhost", "127.0.0.1", "[::1]"];

const WEBSOCKET_HANDSHAKE = {
  connection: "Upgrade",
  upgrade: "websocket",
  "sec-websocket-version": "13",
  "sec-websocket-key": Buffer.alloc(16).toString("base64"),
};

/** The head of the reply. It follows no redirect, so it speaks only to the address given. */
function ask(url: URL, headers = {}): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const answered = (reply: IncomingMessage): void => {
      resolve(reply);
      reply.socket.destroy();
    };
    (url.protocol === "https:" ? https : http)
      .get(url, { headers, signal, agent: false }, answered)
      .on("upgrade", answered)
      .on("error", reject);
  });
}

function unreachable(url: URL, error: unknown): Finding {
  const code = codeOfError(error);
  if (/ISSUER|SELF_SIGNED|LEAF_SIGNATURE/.test(code)) {
    return fault(
      `The certificate is not trusted here (${code}). For Caddy's internal one, set ` +
        "NODE_EXTRA_CA_CERTS to its root.crt, and install that file on each phone."
    );
  }
  if (/CERT|TLS|SSL|EPROTO/.test(code)) {
    return fault(`No valid certificate for ${url.hostname} (${code}). Check LOUNGE_HOST.`);
  }
  return fault(`${url.origin} does not answer (${code}). Check the name, firewall and proxy.`);
}

function healthOf(url: URL, { statusCode, headers }: IncomingMessage): Finding {
  if (statusCode !== 200 || !headers["content-type"]?.includes("json")) {
    return fault(`/health answers ${statusCode}, and not as a healthy server. See both logs.`);
  }
  if (url.protocol === "https:") return ok(`${url.origin} answers with a trusted certificate`);
  const text = "Plain HTTP shows passwords to the network, and allows no offline start. Use HTTPS.";
  return OWN_MACHINE.includes(url.hostname) ? advice(text) : fault(text);
}

async function checkWebSocket(url: URL): Promise<Finding> {
  const socketUrl = new URL("/socket.io/?EIO=4&transport=websocket", url);
  const outcome = await ask(socketUrl, WEBSOCKET_HANDSHAKE).then(
    ({ statusCode }) => statusCode,
    codeOfError
  );
  return outcome === 101
    ? ok("Opens")
    : fault(`It does not open (${outcome}). Let the proxy pass on Upgrade and Connection.`);
}

export async function checkAddress(address: string): Promise<Record<string, Finding>> {
  const url = /^https?:\/\//.test(address) && URL.canParse(address) && new URL(address);
  if (!url) return { HTTPS: fault("Give the address as in https://lounge.example.com") };
  if (url.pathname !== "/") {
    return { HTTPS: fault(`The app can't run under ${url.pathname}. Give it its own host name.`) };
  }
  try {
    const HTTPS = healthOf(url, await ask(new URL("/health", url)));
    return { HTTPS, WebSocket: await checkWebSocket(url) };
  } catch (error) {
    return { HTTPS: unreachable(url, error) };
  }
}
