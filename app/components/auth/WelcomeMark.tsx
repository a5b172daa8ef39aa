import type { ReactNode } from "react";
import { Image } from "react-native";
import mark from "@/assets/images/notification.png";
import { Box } from "@/components/common/Elements";
import { AppText } from "@/components/common/AppText";

export function WelcomeMark({ text }: { text: string }): ReactNode {
  return (
    <Box className="items-center gap-3 px-4 py-6">
      <Box className="rounded-sheet bg-accent p-3">
        <Image source={mark} aria-hidden style={{ width: 48, height: 48 }} />
      </Box>
      <AppText ink="quiet" className="text-center">
        {text}
      </AppText>
    </Box>
  );
}
