import { drawAppIcons } from "./assets-icons";
import { subsetWebFonts } from "./assets-fonts";

await subsetWebFonts();
await drawAppIcons();
