import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import type { ScrollView, TextInput } from "react-native";
import { SignOutButton } from "@/components/auth/SignOutButton";
import { LinkLine } from "@/components/common/LinkLine";
import { Panel } from "@/components/common/Panel";
import { ScrollingPage } from "@/components/common/ScrollingPage";
import { BackupStatus } from "@/components/settings/BackupStatus";
import { CapacitySettings } from "@/components/settings/CapacitySettings";
import { DataLinks } from "@/components/settings/DataLinks";
import { DeviceSettings } from "@/components/settings/DeviceSettings";
import { NotificationSettings } from "@/components/settings/NotificationSettings";
import { PermissionWarning } from "@/components/settings/PermissionWarning";
import { ShiftSettings } from "@/components/settings/ShiftSettings";
import { VenueLinks } from "@/components/settings/VenueLinks";
import { InstallSheet } from "@/components/setup/InstallSheet";
import { PlainHttpNote } from "@/components/setup/PlainHttpNote";
import { usePermission } from "@/hooks/use-permission";
import { useTranslator } from "@/hooks/use-translator";
import type { TabRoutes } from "@/navigation/routes";
import { readInstallation } from "@/services/installation";
import { useSession } from "@/stores/session";

export function SettingsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, "Settings">): ReactNode {
  const t = useTranslator();
  const { navigate } = useNavigation();
  const account = useSession(({ venue, member }) => `${venue?.name} · ${member?.email}`);
  const mayEditVenue = usePermission("editVenue");
  const mayManageData = usePermission("manageData");
  const seesToggles = usePermission("seeNotificationToggles");
  const page = useRef<ScrollView>(null);
  const firstCapacity = useRef<TextInput>(null);
  const [isInstalling, setInstalling] = useState(false);
  const focus = route.params?.focus;
  if (focus === "install" && !isInstalling) setInstalling(true);

  useEffect(() => {
    if (focus === "capacities") {
      page.current?.scrollTo({ y: 0, animated: false });
      firstCapacity.current?.focus();
    }
    if (focus) navigation.setParams({ focus: undefined });
  }, [focus, navigation]);

  return (
    <ScrollingPage ref={page} title={t("settings")} subtitle={account}>
      {mayEditVenue && (
        <>
          <PlainHttpNote />
          <CapacitySettings firstField={firstCapacity} />
          <VenueLinks />
        </>
      )}
      <DeviceSettings />
      <PermissionWarning />
      {seesToggles && <NotificationSettings />}
      <ShiftSettings />
      {mayManageData && (
        <>
          <DataLinks />
          <BackupStatus />
        </>
      )}
      <Panel>
        {!readInstallation().isInstalled && (
          <LinkLine
            icon="phone-portrait-outline"
            title={t("installApp")}
            onPress={() => setInstalling(true)}
          />
        )}
        <LinkLine icon="person-outline" title={t("account")} onPress={() => navigate("Account")} />
      </Panel>
      <SignOutButton />
      {isInstalling && <InstallSheet onClose={() => setInstalling(false)} />}
    </ScrollingPage>
  );
}
