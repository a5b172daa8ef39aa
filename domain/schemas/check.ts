import type * as z from "zod";
import { FIELD_PROBLEMS, type FieldProblem, type FieldProblems } from "../errors";

export type Checked<Value> =
  { value: Value; problems?: undefined } | { value?: undefined; problems: FieldProblems };

const WHOLE_INPUT = "body";

const unnamedProblem: z.core.$ZodErrorMap = ({ input }) =>
  input === undefined || input === "" ? "required" : "invalid";

function problemsOf(issue: z.core.$ZodIssue): [string, FieldProblem][] {
  if (issue.code === "unrecognized_keys") return issue.keys.map((key) => [key, "unknown_field"]);
  const problem = FIELD_PROBLEMS.find((known) => known === issue.message) ?? "invalid";
  return [[String(issue.path[0] ?? WHOLE_INPUT), problem]];
}

/** The tidied value, or the first problem of each wrong field. */
export function check<Value>(schema: z.ZodType<Value>, input: unknown): Checked<Value> {
  const result = schema.safeParse(input, { error: unnamedProblem });
  if (result.success) return { value: result.data };
  const problems = new Map<string, FieldProblem>();
  for (const [field, problem] of result.error.issues.flatMap(problemsOf)) {
    if (!problems.has(field)) problems.set(field, problem);
  }
  return { problems: Object.fromEntries(problems) };
}
