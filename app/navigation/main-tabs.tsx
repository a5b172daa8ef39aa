import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/components/shell/TabBar";
import { useSlow } from "@/hooks/use-slow";
import { useWideWindow } from "@/hooks/use-wide-window";
import { DashboardScreen } from "@/screens/DashboardScreen";
import { laterScreen } from "./later-screen";
import { NO_HEADER } from "./no-header";
import type { TabRoutes } from "./routes";
import { screenPage } from "./screen-page";

const Tab = createBottomTabNavigator<TabRoutes>();
const Calendar = laterScreen("CalendarScreen");
const Settings = laterScreen("SettingsScreen");

const tabBar = (bar: BottomTabBarProps): ReactNode => <TabBar {...bar} />;

export function MainTabs(): ReactNode {
  // Tonight's list has the wifi to itself at first. Then the month is read and drawn out of sight.
  const isSettled = useSlow(true);
  const tabBarPosition = useWideWindow() ? "left" : "bottom";
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={screenPage}
      screenOptions={{ ...NO_HEADER, tabBarPosition }}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Calendar" component={Calendar} options={{ lazy: !isSettled }} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
