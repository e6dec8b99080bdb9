import { IdParams } from "@pulse/domain/schemas/common";
import { CuratorGrant, CuratorName, CuratorPage, PageQuery } from "@pulse/domain/schemas/review";
import {
  grantCurator,
  listCurators,
  renameCurator,
  revokeCurator,
} from "../../services/review/curators";
import { done, DONE, reading, writing, type ReviewRoutes } from "./route";

export const curatorRoutes: ReviewRoutes = (api) => {
  api.get(
    "/curators",
    reading({ summary: "The curators", querystring: PageQuery, response: { 200: CuratorPage } }),
    ({ review, query }) => listCurators(review, query)
  );

  api.put(
    "/curators",
    writing("grant_curator", {
      summary: "Make an address a curator, or change a curator's name",
      body: CuratorGrant,
      response: DONE,
    }),
    ({ review, body }) => grantCurator(review, body).then(done)
  );

  api.patch(
    "/curators/:id",
    writing("rename_curator", {
      summary: "Change a curator's name",
      params: IdParams,
      body: CuratorName,
      response: DONE,
    }),
    ({ review, params, body }) => renameCurator(review, params.id, body).then(done)
  );

  api.delete(
    "/curators/:id",
    writing("revoke_curator", {
      summary: "Take the role away, which unpublishes the curator's lists",
      params: IdParams,
      response: DONE,
    }),
    ({ review, params }) => revokeCurator(review, params.id).then(done)
  );
};
