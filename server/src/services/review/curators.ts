import type { Curator, CuratorGrant, Page, PageQuery } from "@pulse/domain/schemas/review";
import { findOrCreateAccount } from "../accounts/accounts";
import { Refusal } from "../refusal";
import { setRole } from "../accounts/roles";
import type { Desk } from "./desk";
import { lockIdentities } from "./identities";
import { readPage } from "./paging";

export function listCurators(desk: Desk, query: PageQuery): Promise<Page<Curator>> {
  return readPage(
    desk.read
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

/** Makes the account if the address has none. For a curator, it changes the display name. */
export async function grantCurator(desk: Desk, grant: CuratorGrant): Promise<void> {
  await desk.write(async (tx, now) => {
    const user = await findOrCreateAccount(tx, grant.email, now);
    if (user.role === "reviewer") {
      const message = "This address is a reviewer's, and an account has one role. Use another.";
      throw new Refusal(409, "is_reviewer", message);
    }
    await tx
      .updateTable("profiles")
      .set({ role: "curator", display_name: grant.display_name })
      .where("key", "=", user.key)
      .execute();
    return { userKeys: [user.key] };
  });
}

/** Their lists stay as drafts, to be published again if the role returns. */
export async function revokeCurator(desk: Desk, userId: string): Promise<void> {
  await desk.write(async (tx) => {
    const [user] = await lockIdentities(tx, [userId]);
    if (user?.role !== "curator") throw new Refusal(404, "not_found", "There is no such curator.");
    await setRole(tx, user, "user");
    return { userKeys: [user.key] };
  });
}
