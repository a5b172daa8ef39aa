import {
  createNavigationContainerRef,
  type LinkingOptions,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Dashboard: undefined;
  Calendar: undefined;
  Settings: { focus?: "capacities" } | undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Detail: { id: string };
  NewReservation: { date?: string } | undefined;
  EditReservation: { id: string };
  Team: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export const navigationRoot = createNavigationContainerRef<StackRoutes>();

// These share the server's port, so none may begin as an API route does.
export const SIGNED_IN_PAGES: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Dashboard: "", Calendar: "calendar", Settings: "settings" } },
      NewReservation: "booking/new",
      Detail: "booking/:id",
      EditReservation: "booking/:id/edit",
      Team: "team",
    },
  },
};

export const SIGNED_OUT_PAGES: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: { initialRouteName: "SignIn", screens: { SignIn: "", SignUp: "sign-up" } },
};
