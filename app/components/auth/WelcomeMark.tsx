import type { ReactNode } from "react";
import { Image, View } from "react-native";
import mark from "@/assets/images/notification.png";
import { Words } from "@/components/common/Words";

export function WelcomeMark({ text }: { text: string }): ReactNode {
  return (
    <View className="items-center gap-3 px-4 py-6">
      <View className="rounded-sheet bg-accent p-3">
        <Image source={mark} aria-hidden style={{ width: 48, height: 48 }} />
      </View>
      <Words ink="quiet" className="text-center">
        {text}
      </Words>
    </View>
  );
}
