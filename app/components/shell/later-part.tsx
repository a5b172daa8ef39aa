import * as parts from "./later-parts";

export type LaterParts = typeof parts;

export function laterPart<Name extends keyof LaterParts>(name: Name): LaterParts[Name] {
  return { ...parts }[name];
}
