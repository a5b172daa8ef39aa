import { once } from "node:events";
import { connect, type Socket } from "node:net";
import type { Client } from "./client";

async function connectionTo({ url }: Client): Promise<Socket> {
  const { hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname);
  await once(socket, "connect");
  // Being cut off is what these clients are for.
  return socket.on("error", () => socket.destroy());
}

/** Sends a GET `count` times on one connection, and reads nothing. */
export async function askWithoutReading(
  client: Client,
  path: string,
  { count = 1, encoding = "identity" } = {}
): Promise<Socket> {
  const socket = await connectionTo(client);
  const headers = `Host: lounge\r\nAuthorization: Bearer ${client.token}\r\nAccept-Encoding: ${encoding}`;
  socket.pause().write(`GET ${path} HTTP/1.1\r\n${headers}\r\n\r\n`.repeat(count));
  return socket;
}

/** A short WebSocket text frame, masked with zeros. */
const frameOf = (text: string): Buffer =>
  Buffer.concat([Buffer.from([0x81, 0x80 | text.length, 0, 0, 0, 0]), Buffer.from(text)]);

/** Signs a WebSocket in, then reads nothing more, and keeps sending the answer to a ping. */
export async function listenWithoutReading(client: Client): Promise<Socket> {
  const socket = await connectionTo(client);
  let heard = "";
  socket.on("data", (bytes) => (heard += bytes));
  const hear = async (text: string): Promise<void> => {
    while (!heard.includes(text)) await once(socket, "data");
  };
  socket.write(
    "GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nHost: lounge\r\n" +
      "Connection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n" +
      `Sec-WebSocket-Key: ${Buffer.alloc(16).toString("base64")}\r\n\r\n`
  );
  await hear("pingInterval");
  socket.write(frameOf(`40${JSON.stringify({ token: client.token })}`));
  await hear('40{"sid"');
  const pongs = setInterval(() => socket.write(frameOf("3")), 1000);
  socket.removeAllListeners("data").on("close", () => clearInterval(pongs));
  return socket.pause();
}
