import type { FieldProblems, RefusalBody, RefusalCode } from "@domain/errors";
import { ExpectedFailure } from "./faults";

export type FailureCode = RefusalCode | "unreachable" | "unsure";

export class RequestFailure extends ExpectedFailure {
  constructor(
    readonly code: FailureCode,
    readonly fields: FieldProblems = {},
    /** The whole refusal, if the server sent one. */
    readonly body?: RefusalBody
  ) {
    super(code);
  }
}

/** A write that got no answer. It may have been stored, and the server is being asked. */
export class UnsureWrite extends RequestFailure {
  constructor(readonly isSaved: Promise<boolean>) {
    super("unsure");
  }
}

export function failureCodeOf(thrown: unknown): FailureCode {
  return thrown instanceof RequestFailure ? thrown.code : "internal";
}
