const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

const SCRIPTS = "\\.[jt]sx?$";

function projectOf({ watchPlugins, ...preset }) {
  const [transformer, { caller }] = preset.transform[SCRIPTS];
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ["<rootDir>/tests/native/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/tests/support/native-modules.ts"],
    moduleNameMapper: {
      "^@/(.*)": "<rootDir>/$1",
      "^@(domain|server|testing)/(.*)": "<rootDir>/../$1/$2",
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(uuid|")
    ),
    transform: {
      ...preset.transform,
      [SCRIPTS]: [
        transformer,
        {
          configFile: require.resolve("./babel.config.js"),
          caller: { ...caller, supportsReactCompiler: true },
        },
      ],
    },
  };
}

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(projectOf),
  globalSetup: "<rootDir>/tests/support/before-native-tests.ts",
  // With no cache, the first test also compiles the whole app.
  testTimeout: 400_000,
};
