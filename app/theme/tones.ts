/** What a thing means. Tailwind finds only class names that are written out whole. */
export type Tone = "accent" | "good" | "alert" | "over" | "quiet";
export type Ink = Tone | "plain" | "onFill" | "onOver";

export const INKS: Record<Ink, string> = {
  plain: "text-ink",
  quiet: "text-quiet",
  accent: "text-accent-ink",
  good: "text-good-ink",
  alert: "text-alert-ink",
  over: "text-over-ink",
  onFill: "text-on-fill",
  onOver: "text-on-over",
};

export const WASHES: Record<Tone, string> = {
  quiet: "bg-quiet-wash",
  accent: "bg-accent-wash",
  good: "bg-good-wash",
  alert: "bg-alert-wash",
  over: "bg-over-wash",
};

export const FILLS: Record<Tone, string> = {
  quiet: "bg-track",
  accent: "bg-accent",
  good: "bg-good",
  alert: "bg-alert",
  over: "bg-over",
};

export const BORDERS: Record<Tone, string> = {
  quiet: "border-divider",
  accent: "border-accent-ink",
  good: "border-good-ink",
  alert: "border-alert-ink",
  over: "border-over-ink",
};

/** For what is drawn from boxes in the colour of text. */
export const INK_FILLS: Record<Ink, string> = {
  plain: "bg-ink",
  quiet: "bg-quiet",
  accent: "bg-accent-ink",
  good: "bg-good-ink",
  alert: "bg-alert-ink",
  over: "bg-over-ink",
  onFill: "bg-on-fill",
  onOver: "bg-on-over",
};

export const SHEET_PANEL =
  "w-full max-w-form shrink self-center rounded-t-sheet border border-divider bg-panel";
