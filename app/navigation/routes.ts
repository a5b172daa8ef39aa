import {
  createNavigationContainerRef,
  type LinkingOptions,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Dashboard: { date?: string } | undefined;
  Calendar: undefined;
  Settings: { focus?: "capacities" | "install" } | undefined;
};

/** These stand in the page's address, so a guest is named by the id of a reservation, `like`. */
export interface NewReservationParams {
  date?: string;
  time?: string;
  tableType?: string;
  tableNumber?: string;
  like?: string;
}

export type StackRoutes = {
  SignIn: undefined;
  SignUp: { address: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Detail: { id: string };
  NewReservation: NewReservationParams | undefined;
  EditReservation: { id: string };
  Search: undefined;
  Guest: { id: string };
  Account: undefined;
  NightSheet: { date: string };
  Tables: undefined;
  Hours: undefined;
  Import: undefined;
  Export: undefined;
  Review: undefined;
  Join: undefined;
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
      Search: "find",
      Guest: "guest/:id",
      Account: "account",
      NightSheet: "print/:date",
      Tables: "tables",
      Hours: "hours",
      Import: "data/import",
      Export: "data/export",
      Review: "data/review",
      Team: "team",
    },
  },
};

// Sign-in takes any other address and keeps it, so that its page opens afterwards.
export const SIGNED_OUT_PAGES: LinkingOptions<StackRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: "SignIn",
    screens: { SignIn: { path: "", alias: ["*"] }, SignUp: "sign-up", Join: "join" },
  },
};
