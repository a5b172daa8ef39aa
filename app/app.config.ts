import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";
import { version } from "../package.json";
import manifest from "./public/manifest.json";

const APP_ID = process.env.APP_ID ?? "app.lounge.reservations";
const allowsPlainHttp = process.env.EXPO_PUBLIC_API_URL?.startsWith("http://") ?? false;
const MARK = "./assets/images/mark.png";

const LOCAL_NETWORK_REASON = {
  de: "Die App verbindet sich mit dem Server deiner Lounge.",
  tr: "Uygulama, mekânının sunucusuna bağlanır.",
};

const config: ExpoConfig = {
  name: manifest.short_name,
  slug: "lounge-reservations",
  version,
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  locales: {
    de: { ios: { NSLocalNetworkUsageDescription: LOCAL_NETWORK_REASON.de } },
    tr: { ios: { NSLocalNetworkUsageDescription: LOCAL_NETWORK_REASON.tr } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_REASON.de,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowsPlainHttp },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: MARK,
      monochromeImage: MARK,
      backgroundColor: manifest.theme_color,
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single" },
  plugins: [
    ["expo-localization", { supportedLocales: ["de", "tr"] }],
    [
      "expo-notifications",
      { icon: "./assets/images/notification.png", color: manifest.theme_color },
    ],
    ["expo-splash-screen", { image: MARK, imageWidth: 200, backgroundColor: manifest.theme_color }],
    ["expo-build-properties", { android: { usesCleartextTraffic: allowsPlainHttp } }],
  ],
  experiments: { reactCompiler: true },
};

// expo-notifications asks for Apple's push service, which the app never uses and which a free
// developer account can't sign.
export default withEntitlementsPlist(config, (entitled) => {
  delete entitled.modResults["aps-environment"];
  return entitled;
});
