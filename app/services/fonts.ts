import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { TYPEFACES } from "@/theme/tokens";

export function loadTypefaces(): Promise<void> {
  return loadAsync({
    [TYPEFACES.regular]: Inter_400Regular,
    [TYPEFACES.strong]: Inter_600SemiBold,
    [TYPEFACES.heavy]: Inter_800ExtraBold,
    [TYPEFACES.icon]: Ionicons.font.ionicons,
  });
}
