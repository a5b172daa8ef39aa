import { isUtf8 } from "node:buffer";
import { Parser } from "saxen";
import { FileRefused, MEGABYTE } from "@domain/files/vocabulary";

const CHUNK_BYTES = MEGABYTE / 2;
/** The parser's own decoding cuts a character such as an emoji to 16 bits. */
const LONG_CHARACTER = /&#(\d{5,7}|x[\da-f]{5,6});/gi;
/** How the format writes what XML can't hold. */
const ESCAPED = /_x([\da-f]{4})_/gi;

export type Attributes = Partial<Record<string, string>>;

/** Names come without their namespace's prefix. */
export interface Visitor {
  open?(name: string, attributes: () => Attributes): void;
  /** `text` is that of the values and text runs since the last `c` or `si` began. */
  close?(name: string, text: string): "stop" | void;
}

const localName = (name: string): string => name.slice(name.indexOf(":") + 1);

function decoded(text: string, decodeEntities: (text: string) => string): string {
  if (!text.includes("&")) return text;
  return decodeEntities(
    text.replace(LONG_CHARACTER, (_, code) => String.fromCodePoint(Number(`0${code}`)))
  );
}

export function unescaped(text: string): string {
  if (!text.includes("_x")) return text;
  return text.replace(ESCAPED, (_, code) => String.fromCharCode(parseInt(code, 16)));
}

/** The text in pieces, of which all but the first begin with `boundary`. */
export function* chunksOf(xml: Buffer, boundary: string): Generator<string> {
  if (!isUtf8(xml)) throw new FileRefused("damaged");
  for (let first = 0; first < xml.length;) {
    const next = xml.indexOf(boundary, first + CHUNK_BYTES);
    yield xml.toString("utf8", first, (first = next < 0 ? xml.length : next));
  }
}

/** Throws where the XML is malformed. */
export function visit(xml: Buffer, { open, close }: Visitor): void {
  const parser = new Parser();
  let [text, isInText, isInPhonetics, isStopped] = ["", false, false, false];
  parser.on("openTag", (tag, attributes) => {
    const name = localName(tag);
    if (name === "c" || name === "si") text = "";
    if (name === "rPh") isInPhonetics = true;
    isInText = name === "v" || (name === "t" && !isInPhonetics);
    open?.(name, attributes);
  });
  parser.on("text", (piece, decodeEntities) => {
    if (isInText) text += decoded(piece, decodeEntities);
  });
  parser.on("cdata", (piece) => {
    if (isInText) text += piece;
  });
  parser.on("closeTag", (tag) => {
    const name = localName(tag);
    if (name === "rPh") isInPhonetics = false;
    isInText = false;
    isStopped = close?.(name, text) === "stop";
    if (isStopped) parser.stop();
  });
  for (const chunk of chunksOf(xml, "<")) {
    parser.write(chunk);
    if (isStopped) return;
  }
  parser.end();
}

/** For the small parts: the attributes of each element with one of these names, in order. */
export function elementsIn(xml: Buffer, ...names: string[]): (Attributes & { tag: string })[] {
  const elements: (Attributes & { tag: string })[] = [];
  const parser = new Parser();
  parser.on("openTag", (name, attributes, decodeEntities) => {
    if (!names.includes(localName(name))) return;
    const entries = Object.entries(attributes()).map(([key, value]) => [
      localName(key),
      decoded(value, decodeEntities),
    ]);
    elements.push({ ...Object.fromEntries(entries), tag: localName(name) });
  });
  for (const chunk of chunksOf(xml, "<")) parser.write(chunk);
  parser.end();
  return elements;
}
