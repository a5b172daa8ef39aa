import { ONE_MINUTE_MS } from "@domain/days";

export function download(file: Blob, name: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // Safari reads the file only after the member has agreed to save it.
  setTimeout(() => URL.revokeObjectURL(href), ONE_MINUTE_MS);
}
