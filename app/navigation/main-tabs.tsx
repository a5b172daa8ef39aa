import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { AppIcon, type IconName } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { useShades } from "@/hooks/use-scheme";
import { useSlow } from "@/hooks/use-slow";
import { useTranslator } from "@/hooks/use-translator";
import { useWideWindow } from "@/hooks/use-wide-window";
import { DashboardScreen } from "@/screens/DashboardScreen";
import { laterScreen } from "./later-screen";
import type { TabRoutes } from "./routes";

// Off by default on the web, where a closed tab would stay painted, and in reach of the Tab key.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();
const Calendar = laterScreen("CalendarScreen");
const Settings = laterScreen("SettingsScreen");

// The app's frame has already stepped back from the system's bars.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <AppIcon name={icon} size="large" ink={focused ? "accent" : "quiet"} />
    ),
    tabBarLabel: ({ focused, position }) => (
      <AppText
        size="gridLabel"
        weight="strong"
        ink={focused ? "accent" : "quiet"}
        numberOfLines={1}
        className={position === "beside-icon" ? "ml-3 py-2" : undefined}
      >
        {title}
      </AppText>
    ),
  };
}

export function MainTabs(): ReactNode {
  const t = useTranslator();
  const shades = useShades();
  // Tonight's list has the wifi to itself at first. Then the month is read and drawn out of sight.
  const isSettled = useSlow(true);
  const layout: BottomTabNavigationOptions = useWideWindow()
    ? {
        tabBarPosition: "left",
        tabBarStyle: { minWidth: 180 },
        tabBarActiveBackgroundColor: shades["accent-wash"],
      }
    : {
        tabBarLabelPosition: "below-icon",
        tabBarHideOnKeyboard: true,
        tabBarStyle: { height: 58, backgroundColor: shades.floor },
      };
  return (
    <Tab.Navigator safeAreaInsets={NO_INSETS} screenOptions={{ headerShown: false, ...layout }}>
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={tab(t("dashboard"), "speedometer-outline")}
      />
      <Tab.Screen
        name="Calendar"
        component={Calendar}
        options={{ ...tab(t("calendar"), "calendar-outline"), lazy: !isSettled }}
      />
      <Tab.Screen
        name="Settings"
        component={Settings}
        options={tab(t("settings"), "settings-outline")}
      />
    </Tab.Navigator>
  );
}
