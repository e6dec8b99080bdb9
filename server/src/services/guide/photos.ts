import type { Context } from "../context";
import { Refusal } from "../refusal";

export const PHOTO_PATH = "/photos/";

export async function readPhoto(ctx: Context, id: string): Promise<Buffer> {
  const photo = await ctx.db.read
    .selectFrom("photos")
    .select("webp")
    .where("id", "=", id)
    .executeTakeFirst();
  if (!photo) throw new Refusal(404, "not_found", "There is no such photo.");
  return photo.webp;
}
