import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState, type ReactNode } from "react";
import { GlobalSheets } from "@/components/shell/GlobalSheets";
import { usePermission } from "@/hooks/use-permission";
import { useScheme } from "@/hooks/use-scheme";
import { useSession } from "@/stores/session";
import { SHADES, type Scheme } from "@/theme/tokens";
import { laterScreen } from "./later-screen";
import { MainTabs } from "./main-tabs";
import { openNotifiedBookings } from "./open-notified";
import { navigationRoot, SIGNED_IN_PAGES, SIGNED_OUT_PAGES, type StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();
const SignIn = laterScreen("SignInScreen");
const SignUp = laterScreen("SignUpScreen");
const Detail = laterScreen("DetailScreen");
const NewReservation = laterScreen("NewReservationScreen");
const EditReservation = laterScreen("EditReservationScreen");
const Search = laterScreen("SearchScreen");
const Guest = laterScreen("GuestScreen");
const Account = laterScreen("AccountScreen");
const NightSheet = laterScreen("NightSheetScreen");
const Tables = laterScreen("TablesScreen");
const Hours = laterScreen("HoursScreen");
const Import = laterScreen("ImportScreen");
const Export = laterScreen("ExportScreen");
const Review = laterScreen("ReviewScreen");
const Join = laterScreen("JoinScreen");
const Team = laterScreen("TeamScreen");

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
  const isSignedIn = useSession(({ token }) => token !== undefined);
  const venueName = useSession(({ venue }) => venue?.name ?? "Lounge");
  const mayEdit = usePermission("editReservations");
  const mayEditTeam = usePermission("editTeam");
  const mayEditVenue = usePermission("editVenue");
  const mayManageData = usePermission("manageData");
  const [isReady, setReady] = useState(false);

  useEffect(
    () => (isReady && isSignedIn ? openNotifiedBookings() : undefined),
    [isReady, isSignedIn]
  );

  return (
    <NavigationContainer
      ref={navigationRoot}
      theme={navigationTheme(scheme)}
      linking={isSignedIn ? SIGNED_IN_PAGES : SIGNED_OUT_PAGES}
      documentTitle={{ formatter: () => venueName }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Detail" component={Detail} />
            <Stack.Screen name="Search" component={Search} />
            <Stack.Screen name="Guest" component={Guest} />
            <Stack.Screen name="Account" component={Account} />
            <Stack.Screen name="NightSheet" component={NightSheet} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignIn} />
            <Stack.Screen name="SignUp" component={SignUp} />
            <Stack.Screen name="Join" component={Join} />
          </>
        )}
        {mayEdit && <Stack.Screen name="NewReservation" component={NewReservation} />}
        {mayEdit && <Stack.Screen name="EditReservation" component={EditReservation} />}
        {mayEditTeam && <Stack.Screen name="Team" component={Team} />}
        {mayEditVenue && (
          <>
            <Stack.Screen name="Tables" component={Tables} />
            <Stack.Screen name="Hours" component={Hours} />
          </>
        )}
        {mayManageData && (
          <>
            <Stack.Screen name="Import" component={Import} />
            <Stack.Screen name="Export" component={Export} />
            <Stack.Screen name="Review" component={Review} />
          </>
        )}
      </Stack.Navigator>
      <GlobalSheets />
    </NavigationContainer>
  );
}
