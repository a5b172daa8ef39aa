import type { ExpoConfig } from "expo/config";
import { withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from "expo/config-plugins";
import { version } from "../package.json";
import manifest from "./public/manifest.json";

type IntentFilter = NonNullable<NonNullable<ExpoConfig["android"]>["intentFilters"]>[number];

const APP_ID = process.env.APP_ID ?? "app.lounge.reservations";
const server = process.env.EXPO_PUBLIC_API_URL ? new URL(process.env.EXPO_PUBLIC_API_URL) : null;
const allowsPlainHttp = server?.protocol === "http:";
// Google Play grants exact alarms for good only to some kinds of app.
const asksForExactAlarms = process.env.EXPO_PUBLIC_EXACT_ALARMS === "ask";
const MARK = "./assets/images/mark.png";

const LOCAL_NETWORK_REASON = {
  de: "Die App verbindet sich mit dem Server deiner Lounge.",
  tr: "Uygulama, mekânının sunucusuna bağlanır.",
};

function invitationLinksOf({ protocol, hostname, port }: URL): IntentFilter {
  const link = { scheme: protocol.slice(0, -1), host: hostname, ...(port && { port }) };
  return { action: "VIEW", category: ["BROWSABLE", "DEFAULT"], data: [{ ...link, path: "/join" }] };
}

const config: ExpoConfig = {
  name: manifest.short_name,
  slug: "lounge-reservations",
  version,
  scheme: "lounge",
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
    intentFilters: server ? [invitationLinksOf(server)] : [],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_NOTIFICATION_POLICY",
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
    [
      "expo-build-properties",
      { android: { usesCleartextTraffic: allowsPlainHttp }, ios: { enableSceneSupport: true } },
    ],
    "expo-background-task",
    [
      "react-native-notify-kit",
      {
        android: {
          foregroundService: {
            // Android ends a dataSync service after six hours, which is less than a shift.
            types: ["specialUse"],
            specialUseSubtype:
              "Keeps the connection to the venue's own server during a shift, with no push service.",
          },
        },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

// expo-notifications asks for Apple's push service, which the app never uses and which a free
// developer account can't sign.
const withoutApplePush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (entitled) => {
    delete entitled.modResults["aps-environment"];
    return entitled;
  });

// From Android 14 on, SCHEDULE_EXACT_ALARM starts denied, and reminders can be an hour late.
const EXACT_ALARM_PERMISSIONS = asksForExactAlarms
  ? [{ "android:name": "android.permission.SCHEDULE_EXACT_ALARM" }]
  : [
      { "android:name": "android.permission.USE_EXACT_ALARM" },
      {
        "android:name": "android.permission.SCHEDULE_EXACT_ALARM",
        "android:maxSdkVersion": "32",
        // react-native-notify-kit declares it too, with no limit.
        "tools:node": "replace",
      },
    ];

const withExactAlarms: ConfigPlugin = (base) =>
  withAndroidManifest(base, (android) => {
    const { manifest: root } = android.modResults;
    root["uses-permission"] = [
      ...(root["uses-permission"] ?? []).filter(
        ({ $ }) => !$["android:name"].endsWith("_EXACT_ALARM")
      ),
      ...EXACT_ALARM_PERMISSIONS.map(($) => ({ $ })),
    ];
    return android;
  });

export default withExactAlarms(withoutApplePush(config));
