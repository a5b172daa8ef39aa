import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useEffect, useRef, type ReactNode } from "react";
import type { ScrollView, TextInput } from "react-native";
import { AppButton } from "@/components/common/AppButton";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { CapacitySettings } from "@/components/settings/CapacitySettings";
import { DeviceSettings } from "@/components/settings/DeviceSettings";
import { NotificationSettings } from "@/components/settings/NotificationSettings";
import { PermissionWarning } from "@/components/settings/PermissionWarning";
import { VenueLinks } from "@/components/settings/VenueLinks";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import type { TabRoutes } from "@/navigation/routes";
import { useSession } from "@/stores/session";
import { signOut } from "@/actions/session";

export function SettingsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, "Settings">): ReactNode {
  const t = useTranslator();
  const account = useSession(({ venue, member }) => `${venue?.name} · ${member?.email}`);
  const mayEditVenue = usePermission("editVenue");
  const seesToggles = usePermission("seeNotificationToggles");
  const page = useRef<ScrollView>(null);
  const firstCapacity = useRef<TextInput>(null);
  const focus = route.params?.focus;

  useEffect(() => {
    if (focus !== "capacities") return;
    page.current?.scrollTo({ y: 0, animated: false });
    firstCapacity.current?.focus();
    navigation.setParams({ focus: undefined });
  }, [focus, navigation]);

  return (
    <ScrollingPage ref={page} title={t("settings")} subtitle={account}>
      {mayEditVenue && <CapacitySettings firstField={firstCapacity} />}
      {mayEditVenue && <VenueLinks />}
      <DeviceSettings />
      <PermissionWarning />
      {seesToggles && <NotificationSettings />}
      <AppButton tone="alert" icon="log-out-outline" label={t("signOut")} onPress={signOut} />
    </ScrollingPage>
  );
}
