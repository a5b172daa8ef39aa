import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: {
    alias: {
      "@domain": folder("domain"),
      "@server": folder("server"),
      "@testing": folder("testing"),
      "@": folder("app"),
    },
  },
  test: {
    include: ["{domain,server}/tests/**/*.test.ts", "app/tests/node/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
