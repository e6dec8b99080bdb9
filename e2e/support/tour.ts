import { randomUUID } from "node:crypto";
import { isoTime } from "@pulse/domain/rules/time";
import { button } from "./controls";
import { topName, voteBy } from "./deck";
import { expect, launch } from "./index";

const SPACED = "Meşhur Tarihi Kemeraltı Çarşısı Közde Türk Kahvecisi ve Şambali Tatlıcısı Ustası";
const UNBROKEN = "Muvaffakiyetsizleştiricileştiriveremeyebileceklerimizdenmişsinizcesine".padEnd(
  80,
  "W"
);
const TITLE = UNBROKEN.slice(0, 40);

/** Ranked venues with the longest names, and a curator who has them in a list of each kind. */
async function furnish(page, world) {
  const long = await world.addVenues([{ name: SPACED }, { name: UNBROKEN }]);
  const others = await world.addVenues(
    Array.from({ length: 14 }, (_, n) => ({ name: `${n} ${UNBROKEN.slice(0, 78)}` })),
    { district: "Karşıyaka", from_osm: 1 }
  );
  for (const venue of long) await world.addVotes(venue, 6);
  await world.addVotes(others[0], 3);
  await world.recompute();

  const me = await launch(page, world);
  const { user_id } = await me.me();
  const email = `${"a".repeat(50)}@example.com`;
  const curator = { role: "curator", display_name: TITLE, is_anonymous: 0, email };
  await world.db.write((tx) =>
    tx.updateTable("profiles").set(curator).where("user_id", "=", user_id).execute()
  );
  const list = { id: randomUUID(), title: TITLE, venue_ids: long.map(({ id }) => id) };
  const updated_at = isoTime(world.clock.now());
  await me.put("/lists", { lists: [{ ...list, position: 0, updated_at }] });
  const { body: shared } = await me.post(`/lists/${list.id}/share`);
  const { id, ...picks } = { ...list, city: "izmir", intro: SPACED, status: "published" };
  await me.put(`/curator-lists/${id}`, picks);
  await me.post("/suggestions", { name: "W".repeat(80), city: "izmir", category: "cafe" });
  return { venue: long[1], id, token: shared.token };
}

/** Opens every screen and the main sheets, in either language, and calls `inspect(name)` on each. */
export async function tour(page, world, inspect) {
  const see = async (name, text) => {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await inspect(name);
  };
  // As Back and Forward do it, which spares a start of the app for each screen.
  const open = (path) =>
    page.evaluate((url) => {
      history.pushState(null, "", url);
      dispatchEvent(new PopStateEvent("popstate"));
    }, `/app/${path}`);
  const visit = async (path, text) => {
    await open(path);
    await see(path, text);
  };

  await page.goto("/app/");
  await see("first launch", "Bodrum");
  const { venue, id, token } = await furnish(page, world);
  await expect(topName(page)).toBeVisible();
  await inspect("discover");
  await page.getByRole("button", { name: /^İzmir/ }).click();
  await see("area", /Near me|Yakınımda/);
  await button(page, /^(Done|Tamam)$/).click();
  for (let swipes = 0; swipes < 8; swipes++) await voteBy(page, /^(Like|Beğen)$/);
  await see("duel", /Can't decide|Kararsızım/);
  await button(page, /^(Can't decide|Kararsızım)$/).click();
  await see("area card", "Karşıyaka");
  await button(page, /^(Not now|Şimdi değil)$/).click();
  for (let swipes = 0; swipes < 3; swipes++) await voteBy(page, /^(Like|Beğen)$/);
  await see("favourites card", /Been to any|Bunlardan birine/);

  // The app has not seen what was furnished behind its back.
  await page.goto("/app/top10");
  await see("top10", SPACED);
  await button(page, /^All 16|^16 mekânın/).click();
  await see("browse", /Best in|en iyiler/);
  await visit("places-you-know?category=cafe", /Muvaffak/);
  await visit("my-picks", /Muvaffak/);
  await visit("t/ankara/cafe/trend", /Switch to Ankara|Ankara rehberine geç/);
  await visit("curators", TITLE);
  await visit("categories", "#1");
  await open("search");
  await page.getByRole("searchbox").fill("muvaffak");
  await see("search", UNBROKEN);
  await visit(`venue/${venue.id}`, /Pulse (score|skoru)/);
  await button(page, /Report a problem|Sorun bildir/).click();
  await see("report", /Send report|Bildirimi gönder/);
  await button(page, /^(Close|Kapat)$/).click();
  await button(page, /Save to list|Listeye ekle/).click();
  await see("save to list", TITLE);
  await button(page, /^(Close|Kapat)$/).click();
  await visit("how-pulse-works", /What counts|Neler sayılır/);
  await visit("saved", TITLE);
  await visit("list/all", SPACED);
  await visit(`list/${id}`, SPACED);
  await visit("map", TITLE);
  await visit(`shared/${token}`, SPACED);
  await visit(`curator-list/${id}`, UNBROKEN);
  await visit("my-curator-lists", TITLE);
  await visit(`curator-editor?id=${id}`, UNBROKEN);
  await visit("profile", "W".repeat(80));
  await visit("suggest", /Send suggestion|Öneriyi gönder/);
  await visit("email/sign_in", /Send code|Kod gönder/);
}
