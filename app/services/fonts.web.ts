import regular from "@/assets/fonts/Inter_400Regular.woff2";
import strong from "@/assets/fonts/Inter_600SemiBold.woff2";
import heavy from "@/assets/fonts/Inter_800ExtraBold.woff2";
import icon from "@/assets/fonts/Ionicons.woff2";
import { TYPEFACES } from "@/theme/tokens";
import { asExpected, reportFault } from "@/utils/faults";

const FACES: [family: string, address: string, display: FontDisplay][] = [
  [TYPEFACES.regular, regular, "swap"],
  [TYPEFACES.strong, strong, "swap"],
  [TYPEFACES.heavy, heavy, "swap"],
  [TYPEFACES.icon, icon, "block"],
];

/** Doesn't wait: on poor wifi the list shows in the system's font until Inter has come. */
export async function loadTypefaces(): Promise<void> {
  for (const [family, address, display] of FACES) {
    const face = new FontFace(family, `url("${address}")`, { display });
    document.fonts.add(face);
    face.load().catch(asExpected).catch(reportFault);
  }
}
