/** What an invitation's or a password code's link carries. */
export interface JoinLink {
  /** The server, such as https://lounge.example.com. */
  address: string;
  email: string;
  code: string;
  /** Only to be shown: whoever wrote the link chose it. */
  venue?: string;
}

const LINK = /(https?:\/\/[^\s/?#@\\]+)\/join\/?(?:\?[^\s#]*)?#(\S*)/i;

// A messenger ends a link before closing punctuation, and encodeURIComponent leaves some in.
const encode = (value: string): string =>
  encodeURIComponent(value).replace(
    /[!'()*~]|\.$/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`
  );

function decode(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    return "";
  }
}

/** All but the address stands in the fragment, which no server or proxy sees. */
export function writeJoinLink({ address, email, code, venue }: JoinLink): string {
  const link = `${address}/join#email=${encode(email)}&code=${encode(code)}`;
  return venue ? `${link}&venue=${encode(venue)}` : link;
}

/** Finds the link in a pasted message too. Null if there is none, or it was cut off. */
export function readJoinLink(text: string): JoinLink | null {
  const [, address, fragment = ""] = LINK.exec(text) ?? [];
  const valueOf = (name: string): string =>
    fragment
      .split("&")
      .find((pair) => pair.startsWith(`${name}=`))
      ?.slice(name.length + 1) ?? "";
  const [email, code] = [decode(valueOf("email")), decode(valueOf("code"))];
  // An address holds no space, so its "+" is meant as it is.
  const venue = decode(valueOf("venue").replace(/\+/g, " ")) || undefined;
  return address && email && code ? { address: address.toLowerCase(), email, code, venue } : null;
}
