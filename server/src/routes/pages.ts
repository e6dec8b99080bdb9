import { LEGAL_PAGES, SHARED_PAGES, STRAY_ENDING } from "@pulse/domain/rules/links";
import { IdParams } from "@pulse/domain/schemas/common";
import { TokenParams } from "@pulse/domain/schemas/lists";
import { Top10Query } from "@pulse/domain/schemas/top10";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { ZodType } from "zod";
import { creditsPage } from "../pages/credits";
import { failurePage, isDeadLink } from "../pages/failure";
import { PREVIEW_FILE } from "../pages/layout";
import { deletionPage, privacyPage, termsPage } from "../pages/legal";
import { drawPreview, type Preview } from "../pages/preview";
import { sharedListPage } from "../pages/shared-list";
import { top10Page, top10Preview } from "../pages/top10";
import { venuePage, venuePreview } from "../pages/venue";
import { visitOf, type Visit } from "../pages/visit";
import { top10Path, venuePath } from "../services/guide/links";
import type { Routes } from "./api";
import { appLinkRoutes } from "./app-links";

const HTML = "text/html; charset=utf-8";
const TOP_10_PATH = top10Path({ city: ":city", category: ":category", view: ":view" });

export const pageRoutes: Routes = (api, ctx) => {
  function page<Params>(
    path: string,
    schema: { summary: string; params?: ZodType<Params> },
    render: (params: Params, visit: Visit) => string | Promise<string>,
    preview?: (params: Params, visit: Visit) => Promise<Preview>
  ): void {
    const config = { access: "public" } as const;
    api.get(path, { config, schema }, async (request, reply) => {
      const html = await render(request.params as Params, visitOf(request));
      return reply.type(HTML).send(html);
    });
    if (!preview) return;
    const pictured = { ...schema, summary: `${schema.summary}: its link preview, as PNG` };
    api.get(path + PREVIEW_FILE, { config, schema: pictured }, async (request, reply) => {
      const shown = await preview(request.params as Params, visitOf(request));
      const png = await drawPreview(shown, ctx.clock.now());
      reply.headers({ "cache-control": "public, max-age=900", vary: "accept-language" });
      return reply.type("image/png").send(png);
    });
  }

  page(
    TOP_10_PATH,
    { summary: "A Top 10, as a web page", params: Top10Query },
    (list, visit) => top10Page(ctx, list, visit),
    (list, { language }) => top10Preview(ctx, list, language)
  );
  page(
    venuePath(":id"),
    { summary: "A venue, as a web page", params: IdParams },
    ({ id }, visit) => venuePage(ctx, id, visit),
    ({ id }, { language }) => venuePreview(ctx, id, language)
  );
  page(
    `${SHARED_PAGES.list}:token`,
    { summary: "A shared list, as a web page", params: TokenParams },
    ({ token }, visit) => sharedListPage(ctx, token, visit)
  );
  page(LEGAL_PAGES.privacy, { summary: "The privacy notice" }, (_, visit) =>
    privacyPage(ctx, visit)
  );
  page(LEGAL_PAGES.terms, { summary: "The terms of use" }, (_, visit) => termsPage(ctx, visit));
  page(LEGAL_PAGES.deletion, { summary: "How to delete an account" }, (_, visit) =>
    deletionPage(ctx, visit)
  );
  page(
    LEGAL_PAGES.credits,
    { summary: "The maps that venues come from, and their licences" },
    (_, visit) => creditsPage(visit)
  );
  return appLinkRoutes(api, ctx);
};

/** Paths that people open, as against those that programs call. */
const FOR_PEOPLE = [...Object.values(SHARED_PAGES), ...Object.values(LEGAL_PAGES), "/app/"];
const isForPeople = (path: string): boolean => FOR_PEOPLE.some((start) => path.startsWith(start));

/** Answers a person's failed request with a page, or mends their link. Undefined for a program's. */
export function refuseWithPage(
  request: FastifyRequest,
  reply: FastifyReply,
  status: number
): FastifyReply | undefined {
  const isLostBrowser = request.is404 && request.headers.accept?.includes("text/html");
  const isReading = request.method === "GET" || request.method === "HEAD";
  if (!isReading || !(isLostBrowser || isForPeople(request.url))) return undefined;

  const visit = visitOf(request);
  const mended = visit.path.replace(STRAY_ENDING, "");
  if (isDeadLink(status) && mended !== visit.path && isForPeople(mended)) {
    return reply.redirect(visit.linkTo(mended));
  }
  return reply.status(status).type(HTML).send(failurePage(status, visit));
}
