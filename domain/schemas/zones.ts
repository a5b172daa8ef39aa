import * as z from "zod";

const translated = z.object({ de: z.string(), tr: z.string() });

export const zoneRecord = z.object({
  /** The present name, such as Europe/Kyiv. */
  id: z.string(),
  formerIds: z.array(z.string()),
  city: translated,
  country: translated.nullable(),
  /** How far it is ahead of UTC now. */
  minutes: z.int(),
});
export type Zone = z.infer<typeof zoneRecord>;
