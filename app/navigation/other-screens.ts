// Everything but the Dashboard. On the web this is one file that loads later: of several, Metro
// would move what they share into a file that loads first.
import "@/i18n/later-phrases";

export { CalendarScreen } from "@/screens/CalendarScreen";
export { DetailScreen } from "@/screens/DetailScreen";
export { EditReservationScreen } from "@/screens/EditReservationScreen";
export { NewReservationScreen } from "@/screens/NewReservationScreen";
export { SettingsScreen } from "@/screens/SettingsScreen";
export { SignInScreen } from "@/screens/SignInScreen";
export { SignUpScreen } from "@/screens/SignUpScreen";
export { TeamScreen } from "@/screens/TeamScreen";
export { SearchScreen } from "@/screens/SearchScreen";
export { GuestScreen } from "@/screens/GuestScreen";
export { AccountScreen } from "@/screens/AccountScreen";
export { NightSheetScreen } from "@/screens/NightSheetScreen";
export { TablesScreen } from "@/screens/TablesScreen";
export { HoursScreen } from "@/screens/HoursScreen";
export { ImportScreen } from "@/screens/ImportScreen";
export { ExportScreen } from "@/screens/ExportScreen";
export { ReviewScreen } from "@/screens/ReviewScreen";
export { JoinScreen } from "@/screens/JoinScreen";
export * from "@/components/shell/later-parts";
