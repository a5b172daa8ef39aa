import { useColorScheme } from "react-native";
import { usePreferences } from "@/stores/preferences";
import { SHADES, type Scheme, type Shade } from "@/theme/tokens";

export function useScheme(): Scheme {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return choice === "system" ? system : choice;
}

/** For the few props that take a colour and no class. */
export function useShades(): Record<Shade, string> {
  return SHADES[useScheme()];
}
