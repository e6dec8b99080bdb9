import type { Queries } from "../database";
import { startsAt } from "./columns";

/** What `mailboxOf` came to drop with this migration. A copy, since that function may change. */
function withoutNewAliases(mailbox: string): string {
  const [name, domain] = mailbox.replace(/(?<=.)\+.*@/, "@").split("@") as [string, string];
  if (["proton.me", "protonmail.com", "protonmail.ch", "pm.me"].includes(domain)) {
    return `${name.replace(/[._-]/g, "")}@proton.me`;
  }
  if (["yandex.ru", "yandex.com.tr"].includes(domain)) return `${name}@yandex.ru`;
  return `${name}@${["me.com", "mac.com"].includes(domain) ? "icloud.com" : domain}`;
}

/** Of accounts that are now one mailbox, one takes it. The others keep the form that they had. */
async function dropMoreAliases(db: Queries): Promise<void> {
  const accounts = await db
    .selectFrom("profiles")
    .select(["key", "mailbox"])
    .where("mailbox", "is not", null)
    .orderBy("key")
    .execute();
  const taken = new Set(accounts.map(({ mailbox }) => mailbox));
  for (const account of accounts) {
    const mailbox = withoutNewAliases(account.mailbox!);
    if (taken.has(mailbox)) continue;
    taken.add(mailbox);
    await db.updateTable("profiles").set({ mailbox }).where("key", "=", account.key).execute();
  }
}

export async function reviseAccounts(db: Queries): Promise<void> {
  await dropMoreAliases(db);
  await db.schema
    .alterTable("deletion_receipts")
    .addColumn("vacuum_day", "integer", startsAt(0))
    .execute();
}
