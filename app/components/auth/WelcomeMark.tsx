import type { ReactNode } from "react";
import { Image } from "react-native";
import mark from "@/assets/images/notification.png";
import { Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";

export function WelcomeMark({ name, text }: { name?: string; text: string }): ReactNode {
  return (
    <Box className="items-center gap-3 px-4 py-4">
      <Box className="rounded-sheet bg-accent p-3">
        <Image source={mark} aria-hidden style={{ width: 48, height: 48 }} />
      </Box>
      {name && (
        <AppText size="title" weight="heavy" numberOfLines={2} className="max-w-full text-center">
          {name}
        </AppText>
      )}
      <AppText ink="quiet" className="text-center">
        {text}
      </AppText>
    </Box>
  );
}
