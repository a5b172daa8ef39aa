import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { TabBar } from "@/components/shell/TabBar";
import { useSlow } from "@/hooks/use-slow";
import { useWideWindow } from "@/hooks/use-wide-window";
import { DashboardScreen } from "@/screens/DashboardScreen";
import { laterScreen } from "./later-screen";
import { NO_HEADER } from "./no-header";
import type { TabRoutes } from "./routes";

const Tab = createBottomTabNavigator<TabRoutes>();
const Calendar = laterScreen("CalendarScreen");
const Settings = laterScreen("SettingsScreen");

// In a browser a closed tab would stay painted, and in reach of the Tab key. Hidden like this it
// keeps its layout, which `display: none` would have to build again.
const tabPage = ({ children }: PropsWithChildren): ReactElement => (
  <Box className="flex-1 web:[[aria-hidden=true]_&]:invisible web:[[aria-hidden=true]_&]:[content-visibility:hidden]">
    {children}
  </Box>
);

const tabBar = (bar: BottomTabBarProps): ReactNode => <TabBar {...bar} />;

export function MainTabs(): ReactNode {
  // Tonight's list has the wifi to itself at first. Then the month is read and drawn out of sight.
  const isSettled = useSlow(true);
  const tabBarPosition = useWideWindow() ? "left" : "bottom";
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={tabPage}
      screenOptions={{ ...NO_HEADER, tabBarPosition }}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Calendar" component={Calendar} options={{ lazy: !isSettled }} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
