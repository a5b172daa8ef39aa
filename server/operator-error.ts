/** A fault that whoever runs the server can mend. The command prints it as one line. */
export class OperatorError extends Error {}

export function codeOfError(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}
