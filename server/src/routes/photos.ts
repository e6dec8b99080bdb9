import { IdParams } from "@pulse/domain/schemas/common";
import { PHOTO_PATH, readPhoto } from "../services/guide/photos";
import type { Routes } from "./api";

export const photoRoutes: Routes = (api, ctx) => {
  api.get(
    `${PHOTO_PATH}:id`,
    {
      config: { access: "public" },
      schema: { summary: "A venue's photo, as WebP. It never changes", params: IdParams },
    },
    async ({ params }, reply) => {
      const webp = await readPhoto(ctx, params.id);
      reply.type("image/webp").header("cache-control", "public, max-age=31536000, immutable");
      return webp;
    }
  );
};
