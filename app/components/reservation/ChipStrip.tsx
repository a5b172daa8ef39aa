import type { PropsWithChildren, ReactNode, Ref } from "react";
import { Platform, ScrollView } from "react-native";

interface ChipStripProps extends PropsWithChildren {
  label: string;
  onContentSizeChange?: (width: number) => void;
  ref?: Ref<ScrollView>;
}

/** A row of choices that runs to the edges of its panel, and on past them. */
export function ChipStrip({ label, ...strip }: ChipStripProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      // Each scroll view decides this for itself, and would spend the first tap on the keyboard.
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={Platform.OS === "web"}
      className="-mx-3 grow-0 web:[scrollbar-width:thin]"
      contentContainerClassName="grow px-3"
      {...strip}
    />
  );
}
