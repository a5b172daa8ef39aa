// Runs before the app's bundle has loaded, so that a dark room never sees a white page.
import { STORAGE_PREFIX } from "../services/storage-keys";

document.documentElement.classList.add("loads");

const { theme = "system" } = JSON.parse(
  localStorage.getItem(`${STORAGE_PREFIX}preferences`) ?? "{}"
);
const isDark =
  theme === "system" ? matchMedia("(prefers-color-scheme: dark)").matches : theme === "dark";
document.documentElement.classList.toggle("dark", isDark);

// `findLast` is the newest of the polyfilled built-ins. Only a script that the parser meets is sure
// to run before the app's bundle.
if (!("findLast" in Array.prototype))
  document.write(`<script src="${document.currentScript!.dataset.polyfills}" defer></script>`);
