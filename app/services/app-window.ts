import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme } from "nativewind";
import { SHADES, type Scheme } from "@/theme/tokens";
import { reportFault } from "@/utils/faults";

export interface WindowLook {
  language: string;
  choice: Scheme | "system";
  scheme: Scheme;
}

export function beginLaunch(): void {
  preventAutoHideAsync().catch(reportFault);
}

export function finishLaunch(): void {
  hide();
}

export function dressWindow({ choice, scheme }: WindowLook): void {
  colorScheme.set(choice);
  setBackgroundColorAsync(SHADES[scheme].floor).catch(reportFault);
}
