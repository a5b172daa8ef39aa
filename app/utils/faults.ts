/** What a sound app meets in normal use: silence, a refusal, or a device that says no. */
export class ExpectedFailure extends Error {}

/** For a call of the browser's that fails in normal use, with an error that looks like any bug's. */
export function asExpected(): never {
  throw new ExpectedFailure();
}

/** Starts each logged fault. The tests fail on a line that has it. */
export const FAULT_MARK = "Unexpected fault:";

// V8 writes "    at name (file:1:2)", and Safari and Firefox "name@file:1:2".
const STACK_FRAME = /^\s+at |^\S*@\S+:\d+/;

/** The one place for failures that nobody waits for. A message may quote a guest, so none is logged. */
export function reportFault(thrown: unknown): void {
  if (thrown instanceof ExpectedFailure) return;
  const { name = typeof thrown, message = "", stack = "" } = Object(thrown) as Partial<Error>;
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => STACK_FRAME.test(line));
  console.error([`${FAULT_MARK} ${name}`, ...frames].join("\n"));
}
