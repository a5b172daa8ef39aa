import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState, type ReactNode } from "react";
import { StatusSheet } from "@/components/day-list/StatusSheet";
import { usePermission } from "@/hooks/use-permission";
import { useScheme } from "@/hooks/use-scheme";
import type { PushMessage } from "@/services/push/types";
import { pushGateway } from "@/sync/notifications/registration";
import { useSession } from "@/stores/session";
import { SHADES, type Scheme } from "@/theme/tokens";
import { laterScreen } from "./later-screen";
import { MainTabs } from "./main-tabs";
import { navigationRoot, SIGNED_IN_PAGES, SIGNED_OUT_PAGES, type StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();
const SignIn = laterScreen("SignInScreen");
const SignUp = laterScreen("SignUpScreen");
const Detail = laterScreen("DetailScreen");
const NewReservation = laterScreen("NewReservationScreen");
const EditReservation = laterScreen("EditReservationScreen");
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

function openNotified({ reservationId }: PushMessage): void {
  if (reservationId) navigationRoot.navigate("Detail", { id: reservationId });
}

export function AppNavigator(): ReactNode {
  const scheme = useScheme();
  const isSignedIn = useSession(({ token }) => token !== undefined);
  const venueName = useSession(({ venue }) => venue?.name ?? "Lounge");
  const mayEdit = usePermission("editReservations");
  const mayEditTeam = usePermission("editTeam");
  const [isReady, setReady] = useState(false);

  useEffect(
    () => (isReady && isSignedIn ? pushGateway.onReceive(openNotified) : undefined),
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
            <Stack.Screen name="Detail" component={Detail} getId={({ params }) => params.id} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignIn} />
            <Stack.Screen name="SignUp" component={SignUp} />
          </>
        )}
        {mayEdit && <Stack.Screen name="NewReservation" component={NewReservation} />}
        {mayEdit && <Stack.Screen name="EditReservation" component={EditReservation} />}
        {mayEditTeam && <Stack.Screen name="Team" component={Team} />}
      </Stack.Navigator>
      <StatusSheet />
    </NavigationContainer>
  );
}
