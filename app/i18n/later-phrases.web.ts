import { de } from "./de";
import { tr } from "./tr";
import { addPhrases } from "./translator";

addPhrases({ de, tr });
