import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { AppIcon } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { Box } from "@/components/common/Elements";
import { IconTile } from "@/components/common/IconTile";
import { Tappable } from "@/components/common/Tappable";

interface GuestLinkProps extends PropsWithChildren {
  id: string;
  title: string;
}

/** A line that opens a guest's page. */
export function GuestLink({ id, title, children }: GuestLinkProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Tappable
      testID="guest-link"
      onPress={() => navigation.navigate("Guest", { id })}
      className="flex-row items-center gap-2.5 p-3"
    >
      <IconTile name="person-outline" />
      <Box className="flex-1 gap-0.5">
        <AppText weight="strong" numberOfLines={1}>
          {title}
        </AppText>
        {children}
      </Box>
      <AppIcon name="chevron-forward" />
    </Tappable>
  );
}
