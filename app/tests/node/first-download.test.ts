import { readdirSync, readFileSync } from "node:fs";
import { build } from "esbuild";
import { expect, test } from "vitest";
import { de } from "@/i18n/de";
import { PHRASES } from "@/i18n/phrases.web";

/** The files and packages that the web app imports before its first row. */
async function firstImports() {
  const { metafile } = await build({
    entryPoints: ["app/index.ts"],
    resolveExtensions: [".web.tsx", ".web.ts", ".tsx", ".ts"],
    loader: { ".woff2": "empty", ".png": "empty", ".css": "empty" },
    packages: "external",
    bundle: true,
    write: false,
    metafile: true,
    logLevel: "error",
  });
  const reached = new Set(["app/index.ts"]);
  for (const file of reached) {
    for (const { path, kind } of metafile.inputs[file]?.imports ?? [])
      if (kind !== "dynamic-import" && !/^(@\/|@domain|\.)/.test(path)) reached.add(path);
  }
  return [...reached];
}

test("the first download has every phrase that it names, and none of the later screens' code", async () => {
  const imports = await firstImports();
  const sources = imports.filter((path) => /^app\/.*\.tsx?$/.test(path));
  const named = sources.flatMap((path) =>
    [...readFileSync(path, "utf8").matchAll(/(?:\bt|Translator\(\))\(\s*"(\w+)"/g)].map(
      ([, key]) => key
    )
  );
  // Only forms show the problems of a field.
  const needed = named.filter((key) => key in de && !key.startsWith("problem_"));
  expect(needed).toContain("nextUp");
  expect(needed.filter((key) => !(key in PHRASES.de))).toEqual([]);
  expect(imports).not.toContain("app/i18n/de/index.ts");
  expect(imports).not.toContain("app/api/socket.ts");
});

test("no class is given to a component that NativeWind doesn't style in a browser", () => {
  const unstyled = readFileSync("app/web/react-native.ts", "utf8").match(/(?<=Unstyled as )\w+/g);
  const styledUse = new RegExp(`<(${unstyled.join("|")})\\b(=>|[^>])*[cC]lassName=`);
  expect('<Image onLoad={() => done()} className="size-9" />').toMatch(styledUse);
  const sources = ["app/components", "app/navigation", "app/screens"].flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`)
  );
  expect(
    sources.filter((file) => file.endsWith(".tsx") && styledUse.test(readFileSync(file, "utf8")))
  ).toEqual([]);
});
