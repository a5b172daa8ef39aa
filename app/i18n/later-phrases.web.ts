import { de } from "./de";
import { tr } from "./tr";
import { replacePhrases } from "./translator";

replacePhrases({ de, tr });
