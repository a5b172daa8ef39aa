const FILLS = {
  accent: "#0a7ea4",
  good: "#16a34a",
  alert: "#dc2626",
  over: "#f59e0b",
  "on-fill": "#ffffff",
  "on-over": "#2b1a02",
};

const LIGHT = {
  ...FILLS,
  floor: "#f2f3f5",
  panel: "#ffffff",
  well: "#eef0f3",
  divider: "rgba(0, 0, 0, 0.12)",
  veil: "rgba(0, 0, 0, 0.5)",
  track: "#dde1e6",
  ink: "#111827",
  quiet: "#4b5563",
  "quiet-wash": "#eef0f3",
  "accent-ink": "#086685",
  "accent-wash": "#e2f1f6",
  "good-ink": "#166534",
  "good-wash": "#dcf5e4",
  "alert-ink": "#b91c1c",
  "alert-wash": "#fde8e8",
  "over-ink": "#975a00",
  "over-wash": "#fef3d7",
};

export type Shade = keyof typeof LIGHT;
export type Scheme = "light" | "dark";

export const SHADES: Record<Scheme, Record<Shade, string>> = {
  light: LIGHT,
  dark: {
    ...FILLS,
    floor: "#111214",
    panel: "#1e2022",
    well: "#1b1e23",
    divider: "rgba(255, 255, 255, 0.16)",
    veil: "rgba(0, 0, 0, 0.7)",
    track: "#3a3e44",
    ink: "#f3f4f6",
    quiet: "#9ca3af",
    "quiet-wash": "#2c2f34",
    "accent-ink": "#5cc4e6",
    "accent-wash": "#16313b",
    "good-ink": "#5fdc8c",
    "good-wash": "#183524",
    "alert-ink": "#fc9090",
    "alert-wash": "#402124",
    "over-ink": "#fbbf24",
    "over-wash": "#3a2e13",
  },
};

/** Size and line height, in pixels at the default text size. */
export const TYPE_SCALE = {
  hero: [40, 44],
  title: [26, 30],
  heading: [18, 22],
  field: [16, 20],
  body: [15, 20],
  label: [13, 18],
  caption: [12, 16],
} as const;

export const CORNERS = { field: 8, panel: 14, sheet: 16 } as const;

/** On phones each weight is a family of its own. */
export const TYPEFACES = {
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
  heavy: "Inter_800ExtraBold",
  icon: "Ionicons",
} as const;

export const TOUCH_SIZE = 44;
export const WIDE_FROM = 900;
export const SHORT_UNDER = 720;
export const LOW_WINDOW = { widthFrom: 560, heightUnder: 480 } as const;
export const COLUMN_WIDTHS = { form: 560, page: 1200 } as const;
export const METER_MOTION_MS = 200;
