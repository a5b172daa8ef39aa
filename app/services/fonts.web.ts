import regular from "@/assets/fonts/Inter_400Regular.woff2";
import strong from "@/assets/fonts/Inter_600SemiBold.woff2";
import heavy from "@/assets/fonts/Inter_800ExtraBold.woff2";
import icon from "@/assets/fonts/Ionicons.woff2";
import { TYPEFACES } from "@/theme/tokens";
import { asExpected, reportFault } from "@/utils/faults";
import { afterFirstList } from "./head-start.web";

function loadFace(family: string, address: string, display: FontDisplay): void {
  const face = new FontFace(family, `url("${address}")`, { display });
  document.fonts.add(face);
  face.load().catch(asExpected).catch(reportFault);
}

export const loadIcons = (): void => loadFace(TYPEFACES.icon, icon, "block");

/** Doesn't wait: on poor wifi the list shows in the system's font until Inter has come. */
export async function loadTypefaces(): Promise<void> {
  void afterFirstList.then(() => {
    loadFace(TYPEFACES.regular, regular, "swap");
    loadFace(TYPEFACES.strong, strong, "swap");
    loadFace(TYPEFACES.heavy, heavy, "swap");
  });
}
