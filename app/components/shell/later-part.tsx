import * as parts from "./later-parts";

export type LaterParts = typeof parts;

/** On the web a spinner stands in for it until it has come, unless it `isUnasked`. */
export function laterPart<Name extends keyof LaterParts>(
  name: Name,
  _options?: { isUnasked: boolean }
): LaterParts[Name] {
  return { ...parts }[name];
}
