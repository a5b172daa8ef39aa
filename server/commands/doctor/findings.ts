export interface Finding {
  /** Only a fault makes the command fail. */
  level: "ok" | "advice" | "fault";
  /** What was seen and, unless all is well, what to do. */
  text: string;
}

export const ok = (text: string): Finding => ({ level: "ok", text });
export const advice = (text: string): Finding => ({ level: "advice", text });
export const fault = (text: string): Finding => ({ level: "fault", text });
