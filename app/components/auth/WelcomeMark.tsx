import type { ReactNode } from "react";
import { Image } from "react-native";
import mark from "@/assets/images/notification.png";
import { Box } from "@/components/common/Elements";
import { Words } from "@/components/common/Words";

export function WelcomeMark({ text }: { text: string }): ReactNode {
  return (
    <Box className="items-center gap-3 px-4 py-6">
      <Box className="rounded-sheet bg-accent p-3">
        <Image source={mark} aria-hidden style={{ width: 48, height: 48 }} />
      </Box>
      <Words ink="quiet" className="text-center">
        {text}
      </Words>
    </Box>
  );
}
