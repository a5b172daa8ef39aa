import { de } from "./de";
import { tr } from "./tr";

export const PHRASES = { de, tr };
