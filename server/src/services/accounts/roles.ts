import type { Role } from "@pulse/domain/schemas/profile";
import type { Queries } from "../../infrastructure/database/database";
import type { User } from "./users";

/** For a locked user. Only a curator's lists may be public, so any that they have become drafts. */
export async function setRole(
  tx: Queries,
  { key }: User,
  role: Exclude<Role, "curator">
): Promise<void> {
  await tx.updateTable("profiles").set({ role }).where("key", "=", key).execute();
  await tx
    .updateTable("curator_lists")
    .set({ status: "draft", published_at: null })
    .where("user_key", "=", key)
    .execute();
}
