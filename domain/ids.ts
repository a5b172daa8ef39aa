/**
 * Turns a random UUID into one of version 7, which begins with its time. Ids that are made together
 * then share the pages of an index, and a commit writes fewer of those.
 */
export function timeOrdered(randomUuid: string, now: number): string {
  const time = Math.floor(now).toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
