// The Dashboard's. The others come with the screens that use them, through later-phrases.ts.
import { first as de } from "./de/first";
import { first as tr } from "./tr/first";

export const PHRASES = { de, tr };
