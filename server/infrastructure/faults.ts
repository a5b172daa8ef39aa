import { codeOfError } from "@server/operator-error";

/** Takes the failure of work that no caller waits for. */
export type FaultReporter = (error: unknown) => void;

/** What may be logged of an error. A driver's other fields quote the row, and so the guest. */
export function loggableFault(error: unknown): { code: string; stack?: string } {
  return { code: codeOfError(error), stack: error instanceof Error ? error.stack : undefined };
}
