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
import { useWindowShape } from "@/hooks/use-window-shape";
import { DashboardScreen } from "@/screens/DashboardScreen";
import { laterScreen } from "./later-screen";
import { navigationRoot, type TabRoutes } from "./routes";

// Off by default on the web, where a closed tab would stay painted, and in reach of the Tab key.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator<TabRoutes & { Find: undefined }>();
const Calendar = laterScreen("CalendarScreen");
const Settings = laterScreen("SettingsScreen");

// The app's frame has already stepped back from the system's bars.
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const LONG_LABEL = { flex: 1.25 };

// Search is a screen over the tabs. Its button stands among them, under the thumb on every tab.
const NeverShown = (): null => null;
const OPENS_SEARCH = {
  tabPress(press: { preventDefault: () => void }): void {
    press.preventDefault();
    navigationRoot.navigate("Search");
  },
};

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
  const shape = useWindowShape();
  const layout: BottomTabNavigationOptions =
    shape === "wide"
      ? {
          tabBarPosition: "left",
          tabBarStyle: { minWidth: 180 },
          tabBarActiveBackgroundColor: shades["accent-wash"],
        }
      : {
          tabBarLabelPosition: shape === "low" ? "beside-icon" : "below-icon",
          tabBarHideOnKeyboard: true,
          tabBarStyle: { height: shape === "low" ? 46 : 58, backgroundColor: shades.floor },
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
        name="Find"
        component={NeverShown}
        options={{ ...tab(t("searchTab"), "search"), tabBarButtonTestID: "open-search" }}
        listeners={OPENS_SEARCH}
      />
      <Tab.Screen
        name="Settings"
        component={Settings}
        options={{
          ...tab(t("settings"), "settings-outline"),
          tabBarItemStyle: shape === "narrow" && LONG_LABEL,
        }}
      />
    </Tab.Navigator>
  );
}
