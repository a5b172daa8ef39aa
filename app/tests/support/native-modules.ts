import "react-native-gesture-handler/jestSetup";
import { runInThisContext } from "node:vm";
import { configure } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

jest.mock("@/api/socket", () => require("./socket-stand-in"));
jest.mock("expo-notifications", () => require("./notification-centre"));
jest.mock("react-native-notify-kit", () => require("./foreground-service"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
  isAvailableAsync: async () => true,
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock")
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(async () => ""),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-linking", () => ({
  canOpenURL: async () => false,
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
  sendIntent: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en" }],
  getCalendars: () => [{ timeZone: "Europe/Istanbul" }],
}));

// On Android the picker's library insists on its native modules as it loads.
for (const picker of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  NativeModules[`RNC${picker}Picker`] = {};
}

NativeModules.NotifeeApiModule = {};

// The presets put a fetch that reaches nothing in place of Node's.
const node = runInThisContext("({ fetch, AbortController })");
globalThis.AbortController = node.AbortController;
// Compiling a screen can block this thread for longer than the server keeps an idle connection.
globalThis.fetch = (url, init) =>
  node.fetch(url, { ...init, headers: { ...init?.headers, connection: "close" } });

// Metro compiles the styles for a real build.
injectData(cssToReactNativeRuntime(process.env[`STYLES_${Platform.OS}`], { inlineRem: 16 }));

// With no cache, a wait also covers compiling what a screen needs.
configure({ asyncUtilTimeout: 90_000 });
