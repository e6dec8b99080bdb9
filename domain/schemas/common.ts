import { z } from "zod";
import { PAGE_SIZE, type LengthRange } from "../rules/limits";
import { fitsLength, tidyText } from "../rules/names";

export const Id = z.guid().toLowerCase();
export const Slug = z.string().regex(/^[a-z0-9][a-z0-9-]{0,39}$/, "must be a slug such as izmir");
export const Time = z.iso.datetime({ offset: true });
export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const PageSize = z.coerce.number().int().min(1).max(PAGE_SIZE.max).default(PAGE_SIZE.usual);

/** Control characters but for tab and line breaks, and halves of surrogate pairs. */
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** People's text: trimmed, in NFC, and of a length counted in code points. */
export const text = (range: LengthRange) =>
  z
    .string()
    .overwrite(tidyText)
    .refine((value) => !UNSTORABLE.test(value), "must not hold control characters")
    .refine(
      (value) => fitsLength(value, range),
      `must be ${range.min} to ${range.max} characters long`
    );

/** What makes a write safe to queue and to repeat. */
export const Queued = z.object({ action_id: Id.optional(), acted_at: Time.optional() });

export const IdParams = z.object({ id: Id });
export const CityQuery = z.object({ city: Slug });
export const Done = z.object({ ok: z.literal(true) });
export type Done = z.infer<typeof Done>;
