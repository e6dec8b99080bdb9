import { IdParams } from "@pulse/domain/schemas/common";
import { PageQuery } from "@pulse/domain/schemas/review";
import {
  BlockGroupPage,
  FlagGroupPage,
  FlagIds,
  FlagPage,
  FlagsQuery,
  FlagStatusQuery,
  HoldsPage,
  IdentityPage,
  ReleaseAll,
  UserIds,
  WatchCheck,
  WatchPage,
} from "@pulse/domain/schemas/review-fraud";
import { judgeFlag, judgeFlagGroup, listFlagGroups, listFlags } from "../../services/review/flags";
import { listHolds, releaseAllHolds, releaseHolds } from "../../services/review/holds";
import { listBlocked, listBlockGroups, setBlocked } from "../../services/review/identities";
import { checkWatched, readWatchList } from "../../services/review/watch-list";
import { done, DONE, reading, writing, type ReviewRoutes } from "./route";

const BY_ID = { params: IdParams, response: DONE };
const BY_GROUP = { ...BY_ID, querystring: FlagStatusQuery, body: FlagIds.nullish() };

export const fraudRoutes: ReviewRoutes = (api) => {
  api.get(
    "/flags",
    reading({
      summary: "Fraud flags, by status",
      querystring: FlagsQuery,
      response: { 200: FlagPage },
    }),
    ({ review, query }) => listFlags(review, query)
  );

  api.post(
    "/flags/:id/uphold",
    writing("uphold_flag", { summary: "Let a flag stand", ...BY_ID }),
    ({ review, params }) => judgeFlag(review, params.id, "upheld").then(done)
  );

  api.post(
    "/flags/:id/dismiss",
    writing("dismiss_flag", { summary: "Dismiss a flag, which gives the trust back", ...BY_ID }),
    ({ review, params }) => judgeFlag(review, params.id, "dismissed").then(done)
  );

  api.get(
    "/flag-groups",
    reading({
      summary: "Fraud flags by status, with those of one install together",
      querystring: FlagsQuery,
      response: { 200: FlagGroupPage },
    }),
    ({ review, query }) => listFlagGroups(review, query)
  );

  api.post(
    "/flag-groups/:id/uphold",
    writing("uphold_flags", { summary: "Let an install's flags stand", ...BY_GROUP }),
    ({ review, params, query, body }) =>
      judgeFlagGroup(review, { ...params, ...query }, "upheld", body?.flag_ids).then(done)
  );

  api.post(
    "/flag-groups/:id/dismiss",
    writing("dismiss_flags", { summary: "Dismiss an install's flags", ...BY_GROUP }),
    ({ review, params, query, body }) =>
      judgeFlagGroup(review, { ...params, ...query }, "dismissed", body?.flag_ids).then(done)
  );

  api.get(
    "/blocks",
    reading({
      summary: "Blocked identities",
      querystring: PageQuery,
      response: { 200: IdentityPage },
    }),
    ({ review, query }) => listBlocked(review, query)
  );

  api.get(
    "/block-groups",
    reading({
      summary: "Blocked identities, with those that were blocked at once together",
      querystring: PageQuery,
      response: { 200: BlockGroupPage },
    }),
    ({ review, query }) => listBlockGroups(review, query)
  );

  api.post(
    "/blocks",
    writing("block", {
      summary: "Block identities, which sets their trust to 0",
      body: UserIds,
      response: DONE,
    }),
    ({ review, body }) => setBlocked(review, body.user_ids, true).then(done)
  );

  api.delete(
    "/blocks/:id",
    writing("lift_block", { summary: "Lift an identity's block", ...BY_ID }),
    ({ review, params }) => setBlocked(review, [params.id], false).then(done)
  );

  api.post(
    "/blocks/lift",
    writing("lift_blocks", { summary: "Lift identities' blocks", body: UserIds, response: DONE }),
    ({ review, body }) => setBlocked(review, body.user_ids, false).then(done)
  );

  api.get(
    "/holds",
    reading({
      summary: "Venues with signals held for coming from one network",
      querystring: PageQuery,
      response: { 200: HoldsPage },
    }),
    ({ review, query }) => listHolds(review, query)
  );

  api.post(
    "/venues/:id/release",
    writing("release_holds", {
      summary: "Let a venue's held signals count",
      body: UserIds.nullish(),
      ...BY_ID,
    }),
    ({ review, params, body }) => releaseHolds(review, params.id, body?.user_ids).then(done)
  );

  api.post(
    "/holds/release",
    writing("release_all_holds", {
      summary: "Let the held signals at every venue count",
      body: ReleaseAll,
      response: DONE,
    }),
    ({ review, body }) => releaseAllHolds(review, body.until).then(done)
  );

  api.get(
    "/watch-list",
    reading({
      summary: "Venues whose place in a Top 10 may have been arranged",
      querystring: PageQuery,
      response: { 200: WatchPage },
    }),
    ({ review, query }) => readWatchList(review, query)
  );

  api.post(
    "/watch-list/:id/check",
    writing("check_watched", {
      summary: "Mark a venue's entry as checked",
      body: WatchCheck,
      ...BY_ID,
    }),
    ({ review, params, body }) => checkWatched(review, params.id, body).then(done)
  );
};
