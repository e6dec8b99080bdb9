import type {
  Curator,
  CuratorGrant,
  CuratorName,
  Page,
  PageQuery,
} from "@pulse/domain/schemas/review";
import type { Queries } from "../../infrastructure/database/database";
import { findOrCreateAccount } from "../accounts/accounts";
import { Refusal } from "../refusal";
import { setRole } from "../accounts/roles";
import type { User } from "../accounts/users";
import type { ReviewContext } from "./review-context";
import { lockIdentities } from "./identities";
import { readPage } from "./paging";

export function listCurators(review: ReviewContext, query: PageQuery): Promise<Page<Curator>> {
  return readPage(
    review.read
      .selectFrom("profiles")
      .select(["user_id", "email", "display_name"])
      .select((eb) =>
        eb
          .selectFrom("curator_lists")
          .select(eb.fn.countAll<number>().as("lists"))
          .whereRef("user_key", "=", "profiles.key")
          .where("status", "=", "published")
          .$asScalar()
          .$notNull()
          .as("published_lists")
      )
      .where("role", "=", "curator")
      .orderBy("key"),
    query
  );
}

async function nameCurator(tx: Queries, { key }: User, { display_name }: CuratorName) {
  await tx
    .updateTable("profiles")
    .set({ role: "curator", display_name })
    .where("key", "=", key)
    .execute();
  return { userKeys: [key] };
}

async function lockCurator(tx: Queries, userId: string): Promise<User> {
  const [user] = await lockIdentities(tx, [userId]);
  if (user?.role !== "curator") throw new Refusal(404, "not_found", "There is no such curator.");
  return user;
}

/** Makes the account if the address has none. */
export async function grantCurator(review: ReviewContext, grant: CuratorGrant): Promise<void> {
  await review.write(async (tx, now) => {
    const user = await findOrCreateAccount(tx, grant.email, now);
    if (user.role === "reviewer") {
      const message = "This address is a reviewer's, and an account has one role. Use another.";
      throw new Refusal(409, "is_reviewer", message, { field: "email" });
    }
    if (user.role === "curator" && grant.only_new) {
      throw new Refusal(409, "already_curator", "This address is a curator's.", { field: "email" });
    }
    return nameCurator(tx, user, grant);
  });
}

export async function renameCurator(
  review: ReviewContext,
  userId: string,
  name: CuratorName
): Promise<void> {
  await review.write(async (tx) => nameCurator(tx, await lockCurator(tx, userId), name));
}

/** Their lists stay as drafts, to be published again if the role returns. */
export async function revokeCurator(review: ReviewContext, userId: string): Promise<void> {
  await review.write(async (tx) => {
    const user = await lockCurator(tx, userId);
    await setRole(tx, user, "user");
    return { userKeys: [user.key] };
  });
}
