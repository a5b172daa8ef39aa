import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Glyph, type GlyphName } from "./Glyph";
import { WASHES, type Tone } from "@/theme/tones";

export function GlyphTile({ name, tone = "accent" }: { name: GlyphName; tone?: Tone }): ReactNode {
  return (
    <View className={clsx("rounded-field p-[5px]", WASHES[tone])}>
      <Glyph name={name} ink={tone} />
    </View>
  );
}
