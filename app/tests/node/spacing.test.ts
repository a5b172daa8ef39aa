import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import tailwind from "../../tailwind.config";

const SPACED =
  /(?<![\w[])(?:[pm][xytrbl]?|gap(?:-[xy])?|inset(?:-[xy])?|top|right|bottom|left|size|[wh])-([\d.]+)(?=[\s"`])/g;

// Tailwind passes over a class that it doesn't know without a word.
test("every spacing class is a step of the scale", () => {
  const files = ["app/components", "app/screens"].flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((file) => file.endsWith(".tsx"))
      .map((file) => join(folder, file))
  );
  const used = files.flatMap((file) =>
    [...readFileSync(file, "utf8").matchAll(SPACED)].map(([name, step]) => ({ file, name, step }))
  );
  expect(used.length).toBeGreaterThan(100);
  expect(used.filter(({ step }) => !(step in tailwind.theme.spacing))).toEqual([]);
});
