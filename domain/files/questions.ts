import type { FileLayout, ImportQuestion } from "../schemas/data";

export const EXAMPLES_SHOWN = 3;
const EXAMPLE_LENGTH = 80;

export const asExample = (text: string): string => text.slice(0, EXAMPLE_LENGTH);

/** Reading stops here until the admin has answered. */
export class FileQuestions extends Error {
  constructor(
    readonly questions: ImportQuestion[],
    readonly layout?: FileLayout
  ) {
    super("The file is ambiguous");
  }
}
