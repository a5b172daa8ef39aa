import { once } from "node:events";
import { createServer, request, type IncomingMessage, type ServerResponse } from "node:http";
import { connect, type AddressInfo, type Socket } from "node:net";
import type { Duplex } from "node:stream";
import { buffer } from "node:stream/consumers";

/**
 * What becomes of a request. A dropped one is answered by the proxy's own error page, because a
 * browser repeats a request by itself when its connection is cut.
 */
export type Fault = "dropRequest" | "dropReply" | "holdRequest" | "holdReply";

export interface Spoiling {
  /** Resolves when the first matching request has met the fault. */
  struck: Promise<void>;
  /** Spoils no more, and lets what is held go on. */
  mend(): void;
}

interface Rule {
  pattern: RegExp;
  fault: Fault;
  times: number;
  strike: () => void;
  mended: Promise<void>;
}

function signal(): [Promise<void>, () => void] {
  let fire = (): void => {};
  const fired = new Promise<void>((resolve) => (fire = resolve));
  return [fired, fire];
}

/** A poor network between a device and a test's server, for HTTP and sockets. */
export class FaultyProxy {
  url = "";
  /** While true, sockets stay open and carry no event, so a device learns only from replies. */
  dropsEvents = false;
  private readonly rules = new Set<Rule>();
  private readonly sockets = new Set<Duplex>();
  private silence?: Promise<void>;
  private readonly server = createServer((incoming, outgoing) => {
    this.relay(incoming, outgoing).catch(() => outgoing.writeHead(502).end("Bad gateway"));
  }).on("upgrade", (incoming, socket) => void this.tunnel(incoming, socket));

  private constructor(private readonly target: URL) {}

  static async before(serverUrl: string): Promise<FaultyProxy> {
    const proxy = new FaultyProxy(new URL(serverUrl));
    await once(proxy.server.listen(0, "127.0.0.1"), "listening");
    proxy.url = `http://127.0.0.1:${(proxy.server.address() as AddressInfo).port}`;
    return proxy;
  }

  /** The pattern is tried on a line such as "POST /reservations". It strikes once, unless told. */
  spoil(pattern: RegExp, fault: Fault, times = 1): Spoiling {
    const [struck, strike] = signal();
    const [mended, mend] = signal();
    const rule = { pattern, fault, times, strike, mended };
    this.rules.add(rule);
    return {
      struck,
      mend: () => {
        this.rules.delete(rule);
        mend();
      },
    };
  }

  /** Every connection stays open, and nothing passes until the returned function is called. */
  fallSilent(): () => void {
    const [ended, end] = signal();
    this.silence = ended;
    return () => {
      this.silence = undefined;
      end();
    };
  }

  cutConnections(): void {
    for (const socket of this.sockets) socket.destroy();
    this.server.closeAllConnections();
  }

  async close(): Promise<void> {
    this.cutConnections();
    await once(this.server.close(), "close");
  }

  private async relay(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const { method, url: path, headers } = incoming;
    const rule = [...this.rules].find(
      ({ pattern, times }) => times > 0 && pattern.test(`${method} ${path}`)
    );
    if (rule) rule.times -= 1;
    const meet = async (drop: Fault, hold: Fault): Promise<void> => {
      await this.silence;
      if (rule?.fault !== drop && rule?.fault !== hold) return;
      rule.strike();
      if (rule.fault === drop) throw new Error("Dropped");
      await rule.mended;
    };

    const body = await buffer(incoming);
    await meet("dropRequest", "holdRequest");
    const { hostname, port } = this.target;
    const forwarded = request({ hostname, port, method, path, headers, agent: false }).end(body);
    const [reply] = (await once(forwarded, "response")) as [IncomingMessage];
    const replyBody = await buffer(reply);
    await meet("dropReply", "holdReply");
    const { connection, ...replyHeaders } = reply.headers;
    outgoing.writeHead(reply.statusCode!, replyHeaders).end(replyBody);
  }

  private async tunnel({ url, headers }: IncomingMessage, device: Duplex): Promise<void> {
    const server: Socket = connect(Number(this.target.port), this.target.hostname);
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    server.write([`GET ${url} HTTP/1.1`, ...lines, "", ""].join("\r\n"));
    this.sockets.add(device);
    for (const [from, to] of [
      [device, server],
      [server, device],
    ] as const) {
      const pass = (step: () => void): void =>
        this.silence ? void this.silence.then(step) : step();
      from.on("data", (chunk: Buffer) => {
        if (!(this.dropsEvents && chunk.includes(':changed"'))) pass(() => to.write(chunk));
      });
      from.on("error", () => from.destroy());
      from.on("close", () => pass(() => to.destroy()));
    }
    await new Promise((resolve) => device.once("close", resolve));
    this.sockets.delete(device);
  }
}
