import { randomUUID } from "node:crypto";
import { findOrCreateAccount } from "../../services/accounts/accounts";
import type { Context } from "../../services/context";
import { storeCuratorList } from "../../services/lists/curator-lists";
import { callerOf, type Town } from "./people";

const VENUES_PER_CATEGORY = 2;

const CURATORS = [
  {
    email: "curator@example.com",
    display_name: "Sabahçı Defteri",
    lists: [
      {
        title: "Uzun bir pazar sabahı",
        intro: "Fırından simit, ardından acelesiz bir kahvaltı, en sonda da iyi bir kahve.",
        categories: ["bakery", "breakfast", "cafe"],
      },
      {
        title: "Öğle arasında esnaf sofraları",
        intro: "Tencere erken biter. Birden önce gidin, tatlıya da yer bırakın.",
        categories: ["lokanta", "kofte", "pide", "dessert"],
      },
    ],
  },
  {
    email: "curator2@example.com",
    display_name: "Akşam Sofrası",
    lists: [
      {
        title: "Misafir geldiğinde",
        intro: "Şehri ilk kez görenler için: önce balık, sonra meze, gece uzarsa bir kadeh daha.",
        categories: ["seafood", "meyhane", "cocktail"],
      },
    ],
  },
];

function bestOf({ venues, quality }: Town, categoryKey: number): string[] {
  return venues
    .filter((venue) => venue.category_key === categoryKey)
    .map(({ id }) => id)
    .sort((a, b) => quality.get(b)! - quality.get(a)!)
    .slice(0, VENUES_PER_CATEGORY);
}

/** Each invented curator publishes their lists in every town. */
export async function inventCurators(ctx: Context, towns: readonly Town[]): Promise<void> {
  const { catalogue } = await ctx.guide.current();
  for (const { email, display_name, lists } of CURATORS) {
    const caller = await ctx.db.write(async (tx) => {
      const user = await findOrCreateAccount(tx, email, ctx.clock.now());
      const curator = { role: "curator", display_name } as const;
      await tx.updateTable("profiles").set(curator).where("key", "=", user.key).execute();
      return callerOf({ ...user, ...curator });
    });
    for (const town of towns) {
      for (const { title, intro, categories } of lists) {
        const venue_ids = categories.flatMap((slug) => bestOf(town, catalogue.category(slug).key));
        const list = { city: town.city.slug, title, intro, venue_ids };
        await storeCuratorList(ctx, caller, randomUUID(), { ...list, status: "published" });
      }
    }
  }
}
