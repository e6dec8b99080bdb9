import { TokenParams } from "@pulse/domain/schemas/lists";
import { sharedListPage } from "../pages/shared-list";
import { SHARED_PAGE_PATH } from "../services/lists/sharing";
import type { Routes } from "./api";

export const pageRoutes: Routes = (api, ctx) => {
  api.get(
    `${SHARED_PAGE_PATH}:token`,
    {
      config: { access: "public" },
      schema: { summary: "A shared list, as a web page", params: TokenParams },
    },
    async ({ params, headers }, reply) => {
      const { status, html } = await sharedListPage(ctx, params.token, headers["accept-language"]);
      return reply.status(status).type("text/html; charset=utf-8").send(html);
    }
  );
};
