import { tidyLine } from "@domain/text";
import { DEFAULT_SERVER } from "./server-default";

export type AddressProblem = "required" | "invalid" | "needs_https";

const ADDRESS = /^(?:(https?):\/\/)?((?:[\p{L}\d._-]+|\[[\da-f:]+\])(?::\d{1,5})?)(?:[/?#]\S*)?$/u;

/** Takes a bare host name, or any page address copied from the web app. */
export function readServerAddress(typed: string): { address: string; problem?: AddressProblem } {
  const text = tidyLine(typed).toLowerCase();
  const [, scheme = "https", host] = ADDRESS.exec(text) ?? [];
  if (!host) return { address: text, problem: text === "" ? "required" : "invalid" };
  const isRefused = scheme === "http" && !DEFAULT_SERVER.startsWith("http://");
  return { address: `${scheme}://${host}`, problem: isRefused ? "needs_https" : undefined };
}
