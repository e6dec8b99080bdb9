import { PAGE_SIZE } from "@pulse/domain/rules/limits";
import { CityQuery, Done, IdParams } from "@pulse/domain/schemas/common";
import {
  CuratorListAnswer,
  CuratorListRequest,
  CuratorListsAnswer,
} from "@pulse/domain/schemas/curators";
import {
  deleteDraft,
  listOwn,
  listPublished,
  publishedList,
  storeCuratorList,
  unpublishOwn,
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

  api.post(
    "/curator-lists/:id/unpublish",
    {
      config: { access: "curator" },
      schema: {
        summary: "Make a list of mine a draft, changing nothing else",
        params: IdParams,
        response: { 200: CuratorListAnswer },
      },
    },
    ({ caller, params }) => unpublishOwn(ctx, caller, params.id)
  );

  api.delete(
    "/curator-lists/:id",
    {
      config: { access: "curator" },
      schema: { summary: "Delete a draft of mine", params: IdParams, response: { 200: Done } },
    },
    ({ caller, params }) => deleteDraft(ctx, caller, params.id)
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
