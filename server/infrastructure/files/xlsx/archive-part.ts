import { constants, crc32, deflateRawSync } from "node:zlib";
import type { Zip, ZipInputFile } from "fflate";

const DEFLATE = 8;

/** Gives what writes the part, piece by piece. Node's zlib packs it, being several times as fast. */
export function addPart(zip: Zip, path: string): (text: string, place?: "last") => void {
  const part: ZipInputFile = { filename: path, compression: DEFLATE, size: 0, crc: 0 };
  zip.add(part);
  return (text, place) => {
    if (text === "" && !place) return;
    const bytes = Buffer.from(text);
    part.size += bytes.length;
    part.crc = crc32(bytes, part.crc);
    // Pieces that end in a flush join into one stream.
    const finishFlush = place === "last" ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    part.ondata!(null, deflateRawSync(bytes, { level: 1, finishFlush }), place === "last");
  };
}
