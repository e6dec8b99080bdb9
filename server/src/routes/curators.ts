import { PAGE_SIZE } from "@pulse/domain/rules/limits";
import { CityQuery, IdParams } from "@pulse/domain/schemas/common";
import {
  CuratorListAnswer,
  CuratorListRequest,
  CuratorListsAnswer,
} from "@pulse/domain/schemas/curators";
import {
  listOwn,
  listPublished,
  publishedList,
  storeCuratorList,
} from "../services/lists/curator-lists";
import type { Routes } from "./api";

export const curatorRoutes: Routes = (api, ctx) => {
  api.get(
    "/curator-lists",
    {
      config: { access: "public" },
      schema: {
        summary: `A city's ${PAGE_SIZE.max} most recently published curator lists`,
        querystring: CityQuery,
        response: { 200: CuratorListsAnswer },
      },
    },
    ({ query }) => listPublished(ctx, query.city)
  );

  api.get(
    "/curator-lists/:id",
    {
      config: { access: "public" },
      schema: {
        summary: "A published curator list",
        params: IdParams,
        response: { 200: CuratorListAnswer },
      },
    },
    ({ params }) => publishedList(ctx, params.id)
  );

  api.put(
    "/curator-lists/:id",
    {
      config: { access: "curator" },
      schema: {
        summary: "Write, publish or unpublish a curator list of mine",
        params: IdParams,
        body: CuratorListRequest,
        response: { 200: CuratorListAnswer },
      },
    },
    ({ caller, params, body }) => storeCuratorList(ctx, caller, params.id, body)
  );

  api.get(
    "/me/curator-lists",
    {
      config: { access: "curator" },
      schema: {
        summary: "My curator lists, drafts too",
        response: { 200: CuratorListsAnswer },
      },
    },
    ({ caller }) => listOwn(ctx, caller)
  );
};
