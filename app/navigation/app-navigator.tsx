import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { may, type Permission } from "@domain/permissions";
import { GlobalSheets } from "@/components/shell/GlobalSheets";
import { useScheme } from "@/hooks/use-scheme";
import { guardAgainstDoubleTap } from "@/services/tap-guard";
import { useJoinLink } from "@/stores/join-link";
import { useSession } from "@/stores/session";
import { SHADES, type Scheme } from "@/theme/tokens";
import { reportFault } from "@/utils/faults";
import { laterScreen } from "./later-screen";
import { MainTabs } from "./main-tabs";
import { NO_HEADER } from "./no-header";
import { offerDraft } from "./offer-draft";
import { openNotifiedBookings } from "./open-notified";
import { navigationRoot, SIGNED_IN_PAGES, SIGNED_OUT_PAGES, type StackRoutes } from "./routes";
import { screenPage } from "./screen-page";
import { useOpenedLinks } from "./use-opened-links";

const Stack = createNativeStackNavigator<StackRoutes>();

// Under any other presentation a browser would drop the layout of the screen below.
const SCREEN_OPTIONS = {
  ...NO_HEADER,
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
} as const;

type ScreenName = Exclude<keyof StackRoutes, "Tabs">;

/** When each screen exists. One that stops existing closes, as after a change of role. */
const SHOWN_FOR: Record<ScreenName, Permission | "signedOut" | "joining"> = {
  SignIn: "signedOut",
  SignUp: "signedOut",
  Join: "joining",
  Detail: "readReservations",
  Search: "readReservations",
  Guest: "readReservations",
  NightSheet: "readReservations",
  Account: "editSelf",
  NewReservation: "editReservations",
  EditReservation: "editReservations",
  Team: "editTeam",
  Tables: "editVenue",
  Hours: "editVenue",
  Import: "manageData",
  Export: "manageData",
  Review: "manageData",
};

const SCREENS = (Object.keys(SHOWN_FOR) as ScreenName[]).map((name) => ({
  name,
  component: laterScreen(`${name}Screen`),
}));

function navigationTheme(scheme: Scheme): Theme {
  const { floor, panel, ink, divider, alert, "accent-ink": primary } = SHADES[scheme];
  const colors = {
    primary,
    background: floor,
    card: panel,
    text: ink,
    border: divider,
    notification: alert,
  };
  return { ...DefaultTheme, dark: scheme === "dark", colors };
}

export function AppNavigator(): ReactNode {
  const scheme = useScheme();
  const role = useSession(({ token, member }) => token && member?.role);
  const venueName = useSession(({ venue }) => venue?.name ?? "Lounge");
  const isJoining = useJoinLink(({ link }) => link !== null);
  const isInside = Boolean(role) && !isJoining;
  const [isReady, setReady] = useState(false);

  useOpenedLinks(isInside);
  useEffect(() => (isReady && isInside ? openNotifiedBookings() : undefined), [isReady, isInside]);
  useEffect(() => {
    if (isReady && isInside) offerDraft().catch(reportFault);
  }, [isReady, isInside]);

  function exists({ name }: { name: ScreenName }): boolean {
    const need = SHOWN_FOR[name];
    if (isJoining || need === "joining") return isJoining && need === "joining";
    if (need === "signedOut") return !role;
    return role ? may(role, need) : false;
  }

  return (
    <NavigationContainer
      ref={navigationRoot}
      theme={navigationTheme(scheme)}
      linking={isInside ? SIGNED_IN_PAGES : SIGNED_OUT_PAGES}
      documentTitle={{ formatter: () => venueName }}
      onReady={() => setReady(true)}
      onStateChange={guardAgainstDoubleTap}
    >
      <Stack.Navigator screenLayout={screenPage} screenOptions={SCREEN_OPTIONS}>
        {isInside && <Stack.Screen name="Tabs" component={MainTabs} />}
        {SCREENS.filter(exists).map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      <GlobalSheets />
    </NavigationContainer>
  );
}
