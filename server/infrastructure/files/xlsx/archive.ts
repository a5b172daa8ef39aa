import { crc32 } from "node:zlib";
import { fromBufferPromise, type Entry } from "yauzl";
import { FileRefused, MEGABYTE, UNPACKED_MEGABYTES } from "@domain/files/vocabulary";

/** Excel itself writes a few parts for each sheet, and each takes a moment to unpack. */
const MOST_PARTS = 2000;

/** Unpacks the XML part with this path. */
export type Archive = (path: string) => Promise<Buffer>;

/** A part that turns out larger than the archive declares ends in an error, so those sizes bind. */
export async function openArchive(bytes: Buffer): Promise<Archive> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > MOST_PARTS) throw new FileRefused("too_large_unpacked");
  const parts = new Map<string, Entry>();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/i.test(entry.fileName)) continue;
    parts.set(entry.fileName.toLowerCase(), entry);
    unpacked += entry.uncompressedSize;
  }
  if (unpacked > UNPACKED_MEGABYTES * MEGABYTE) throw new FileRefused("too_large_unpacked");

  return async (path) => {
    const entry = parts.get(path.toLowerCase());
    // Once only, or a workbook could name one large part as a thousand sheets.
    if (!entry || !parts.delete(path.toLowerCase())) throw new FileRefused("damaged");
    const part = Buffer.allocUnsafe(entry.uncompressedSize);
    let filled = 0;
    for await (const chunk of await zip.openReadStreamPromise(entry)) {
      filled += (chunk as Buffer).copy(part, filled);
    }
    if (crc32(part) !== entry.crc32) throw new FileRefused("damaged");
    return part;
  };
}
