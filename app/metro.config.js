const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, "../domain"));
config.resolver.assetExts.push("woff2");
// A module is then run when it is first used, and not as the app starts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: "./theme/global.css",
  configPath: "./tailwind.config.ts",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
