import { useLayoutEffect, type RefObject } from "react";
import type { TextInput } from "react-native";

function fitToText(area: HTMLTextAreaElement): void {
  area.style.height = "";
  if (area.scrollHeight > area.clientHeight)
    area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
}

export function useGrowingField(field: RefObject<TextInput | null>, text?: string): void {
  useLayoutEffect(() => {
    const area: unknown = field.current;
    // Measuring lays the page out, which a form that opens empty can do without.
    if (area instanceof HTMLTextAreaElement && (text || area.style.height)) fitToText(area);
  }, [field, text]);
}
