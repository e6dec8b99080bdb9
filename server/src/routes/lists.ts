import { Done, IdParams } from "@pulse/domain/schemas/common";
import {
  ListAnswer,
  ListEditRequest,
  ListsAnswer,
  ListsRequest,
  ShareAnswer,
  SharedList,
  TokenParams,
} from "@pulse/domain/schemas/lists";
import { applyListEdit } from "../services/lists/list-edits";
import { syncLists } from "../services/lists/list-sync";
import { listLists } from "../services/lists/lists";
import { sharedList, shareList, unshareList } from "../services/lists/sharing";
import type { Routes } from "./api";

/** Room for the largest request that the schema allows. */
const LISTS_BODY_LIMIT = 256 * 1024;

export const listRoutes: Routes = (api, ctx) => {
  api.get(
    "/lists",
    {
      config: { access: "identity" },
      schema: { summary: "My lists", response: { 200: ListsAnswer } },
    },
    ({ caller }) => listLists(ctx, caller)
  );

  api.put(
    "/lists",
    {
      config: { access: "identity" },
      bodyLimit: LISTS_BODY_LIMIT,
      schema: {
        summary: "Send my changed lists, each whole; the later updated_at wins",
        body: ListsRequest,
        response: { 200: ListsAnswer },
      },
    },
    ({ caller, body, network }) => syncLists(ctx, caller, body.lists, network)
  );

  api.patch(
    "/lists/:id",
    {
      config: { access: "identity" },
      schema: {
        summary: "Make one edit to a list of mine, as it is now",
        params: IdParams,
        body: ListEditRequest,
        response: { 200: ListAnswer },
      },
    },
    ({ caller, params, body, network }) => applyListEdit(ctx, caller, params.id, body, network)
  );

  api.post(
    "/lists/:id/share",
    {
      config: { access: "identity" },
      schema: {
        summary: "Get a read-only link to a list of mine",
        params: IdParams,
        response: { 200: ShareAnswer },
      },
    },
    ({ caller, params, origin }) => shareList(ctx, caller, params.id, origin)
  );

  api.delete(
    "/lists/:id/share",
    {
      config: { access: "identity" },
      schema: {
        summary: "Turn sharing off, which ends the link for good",
        params: IdParams,
        response: { 200: Done },
      },
    },
    ({ caller, params }) => unshareList(ctx, caller, params.id)
  );

  api.get(
    "/shared/:token",
    {
      config: { access: "public" },
      schema: { summary: "A shared list", params: TokenParams, response: { 200: SharedList } },
    },
    ({ params }) => sharedList(ctx, params.token)
  );
};
