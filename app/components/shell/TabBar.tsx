import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import { useEffect, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { AppIcon, type AppIconName } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { Tappable } from "@/components/common/Tappable";
import { useTranslator } from "@/hooks/use-translator";
import { useWindowShape } from "@/hooks/use-window-shape";
import type { TabRoutes } from "@/navigation/routes";

const TABS = {
  Dashboard: { title: "dashboard", icon: "speedometer-outline" },
  Calendar: { title: "calendar", icon: "calendar-outline" },
  Settings: { title: "settings", icon: "settings-outline" },
} as const;

const ITEM_LOOKS = {
  narrow: "shrink grow items-center justify-center px-1 py-1",
  low: "grow flex-row items-center justify-center gap-2",
  wide: "flex-row items-center gap-3 rounded-full px-4 py-3",
};

interface TabItemProps {
  label: string;
  icon: AppIconName;
  /** Left out for a button that is no tab. */
  isOpen?: boolean;
  testID?: string;
  onPress: () => void;
}

function TabItem({ label, icon, isOpen, testID, onPress }: TabItemProps): ReactNode {
  const shape = useWindowShape();
  const ink = isOpen ? "accent" : "quiet";
  return (
    <Tappable
      testID={testID}
      role={isOpen === undefined ? "button" : "tab"}
      aria-label={label}
      aria-selected={isOpen}
      // A phone's browser opens its keyboard for search only after a click.
      isEager={isOpen !== undefined}
      onPress={onPress}
      className={clsx(ITEM_LOOKS[shape], shape === "wide" && isOpen && "bg-accent-wash")}
    >
      <AppIcon name={icon} size="large" ink={ink} />
      <AppText size="gridLabel" weight="strong" ink={ink} numberOfLines={1}>
        {label}
      </AppText>
    </Tappable>
  );
}

function useIsTyping(): boolean {
  const [isTyping, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardDidShow", () => setTyping(true)),
      Keyboard.addListener("keyboardDidHide", () => setTyping(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isTyping;
}

/** The three tabs, and search, which is a screen over them but belongs under the thumb. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const t = useTranslator();
  const isWide = useWindowShape() === "wide";
  if (useIsTyping() && !isWide) return null;
  return (
    <Box
      className={clsx(
        "border-divider",
        isWide ? "w-[180px] gap-1 border-r bg-panel p-3" : "flex-row border-t bg-floor"
      )}
    >
      <Box role="tablist" className={isWide ? "gap-1" : "shrink grow-[3] flex-row"}>
        {state.routes.map(({ name }, index) => {
          const { title, icon } = TABS[name as keyof TabRoutes];
          return (
            <TabItem
              key={name}
              label={t(title)}
              icon={icon}
              isOpen={index === state.index}
              onPress={() => navigation.navigate(name)}
            />
          );
        })}
      </Box>
      <TabItem
        testID="open-search"
        label={t("searchTab")}
        icon="search"
        onPress={() => navigation.navigate("Search")}
      />
    </Box>
  );
}
