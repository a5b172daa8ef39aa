import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { colorScheme } from "nativewind";
import type { Scheme } from "@/theme/tokens";
import { reportFault } from "@/utils/faults";

export interface WindowLook {
  language: string;
  choice: Scheme | "system";
  scheme: Scheme;
}

export function holdSplash(): void {
  preventAutoHideAsync().catch(reportFault);
}

export function finishLaunch(): void {
  hide();
}

export function dressWindow({ choice }: WindowLook): void {
  colorScheme.set(choice);
}
