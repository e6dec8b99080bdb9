import { gzipSync } from "node:zlib";
import { DAY } from "@pulse/domain/rules/time";
import sharp from "sharp";
import { expect, test } from "vitest";
import { addOutline } from "../ranking/outlines";
import { startWorld } from "../support";
import { open, previewTag, textOf } from "./support";

const TURKISH = { "accept-language": "tr" };

async function rankedCity() {
  const world = await startWorld({ env: { PUBLIC_URL: "https://pulse.example" } });
  const venues = await world.addVenues([
    {
      name: "Lodos",
      address: "Gül Sokak 4",
      neighbourhood: "Alsancak",
      opening_hours: "Mo-Su 12:00-01:00",
      website: "https://www.lodos.example/menu",
    },
    { name: "Lodos", near_neighbourhood: "Göztepe" },
    { name: "Poyraz" },
    { name: "Unvoted" },
  ]);
  await world.addVotes(venues[0], 6);
  await world.addVotes(venues[1], 4);
  await world.addVotes(venues[1], 1, "save");
  await world.addVotes(venues[1], 1, "skip");
  await world.addVotes(venues[2], 1);
  await world.recompute();
  const venueUrl = (await world.nobody.get(`/venues/${venues[0].id}`)).body.url;
  return { world, venues, venueUrl, listUrl: (await world.top10()).url };
}

test("a Top 10's url shows the list, tells branches apart and leads into the app", async () => {
  const { world, venues, listUrl } = await rankedCity();
  expect(listUrl).toBe("https://pulse.example/t/izmir/cafe/all_time");
  const { status, body } = await open(world, listUrl);
  expect(status).toBe(200);
  expect(textOf(body)).toMatch(
    /Number one Lodos Gül Sokak 4 · Konak 6.0 Pulse · 6 of 6 liked it 2 Lodos near Göztepe · Konak 5.2 Pulse 4 of 5 liked it .*Waiting for votes Poyraz/
  );
  expect(previewTag(body, "description")).toBe("All Time: 1. Lodos · 2. Lodos");
  expect(body).toContain('href="pulse://top10?city=izmir&amp;category=cafe&amp;view=all_time"');
  expect(body).toContain('href="/app/places-you-know?city=izmir&amp;category=cafe"');
  expect(body).toContain(`href="/v/${venues[1].id}"`);
  expect(body).not.toMatch(/<script|OpenStreetMap|noindex|Unvoted|last counted/);
});

test("an empty Top 10 says why", async () => {
  const { world } = await rankedCity();
  await world.addVotes(await world.addVenue({ category: "pide" }), 5, "skip");
  await world.addVenue({ category: "pizza" });
  world.clock.advance(15 * DAY);
  await world.addVotes(await world.addVenue(), 5, "skip");
  await world.recompute();
  for (const [list, words] of Object.entries({
    "cafe/trend": "All Time has the classics",
    "pide/all_time": "no venue has a score above zero",
    "pizza/trend": "ranked once 5 people",
    "burger/trend": "No venue of this kind",
  })) {
    expect(textOf((await open(world, `/t/izmir/${list}`)).body)).toContain(words);
  }
});

test("a venue's url shows where and when, in the reader's language or the one chosen", async () => {
  const { world, venues, venueUrl } = await rankedCity();
  const { body } = await open(world, venueUrl);
  expect(textOf(body)).toContain(
    "#1 All Time 6 of 6 liked it Gül Sokak 4, Alsancak, Konak Directions Every day 12:00–01:00 lodos.example"
  );
  expect(body).toContain(`href="/app/venue/${venues[0].id}"`);
  expect(body).toContain(`/directions?to=${venues[0].lat},${venues[0].lng}"`);
  expect((await open(world, venueUrl, TURKISH)).body).toContain("Her gün 12:00–01:00");
  const chosen = (await open(world, `/v/${venues[2].id}?lang=tr`)).body;
  expect(chosen).toContain("Henüz sıralamada değil");
  expect(chosen).toContain('href="/t/izmir/cafe/all_time?lang=tr"');
});

test("a chosen language goes on into what is shared, and into the app", async () => {
  const { world, venueUrl, listUrl } = await rankedCity();
  expect((await open(world, listUrl, TURKISH)).body).toContain(
    "<h1>İzmir&#39;de kafe: İlk\u00a010"
  );
  for (const url of [venueUrl, listUrl, "/t/izmir/nonsense/trend"]) {
    const { status, body } = await open(world, `${url}?lang=en`, TURKISH);
    expect(previewTag(body, "url")).toBe(status === 200 ? `${url}?lang=en` : undefined);
    const links = body.match(/(?<=<a [^>]*href=")\/[^"]*/g);
    expect(links.filter((link) => !/(\?|&amp;)lang=en$/.test(link))).toEqual([]);
  }
});

test("a Top 10 tells its age once recomputes have stopped", async () => {
  const { world, listUrl } = await rankedCity();
  world.clock.advance(20 * DAY);
  expect((await open(world, listUrl)).body).toContain("last counted 20 days ago");
  expect((await open(world, listUrl, TURKISH)).body).toContain("en son 20 gün önce");
});

test("a venue's text stays text, and its website is only ever a web link", async () => {
  const { world, venues, venueUrl, listUrl } = await rankedCity();
  const markup = `"><u>{{path}}`;
  const columns = { name: markup, address: markup, opening_hours: markup };
  await world.changeVenue(venues[0], { ...columns, website: "javascript:void(0)" });
  for (const url of [venueUrl, listUrl]) {
    const { body } = await open(world, url);
    expect(body).toContain("&quot;&gt;&lt;u&gt;{{path}}");
    expect(body).not.toMatch(/<u>|javascript:/);
    expect((await open(world, previewTag(body, "image"))).status).toBe(200);
  }
});

test("a page with a long coast credits OpenStreetMap and stays under 30 KB gzipped", async () => {
  const { world, venues, venueUrl, listUrl } = await rankedCity();
  const { lat, lng } = venues[0];
  const coast = Array.from({ length: 20_000 }, (_, n) => {
    const [angle, reach] = [(n * Math.PI) / 10_000, 0.02 + Math.sin(n * n) / 5000];
    return [lng + reach * Math.cos(angle), lat + reach * Math.sin(angle)];
  });
  await addOutline(world, "Konak", coast);
  for (const url of [venueUrl, listUrl]) {
    const { body } = await open(world, url);
    expect(body).toMatch(/<path d="M[-\d l]{2000}.*© OpenStreetMap contributors/s);
    expect(gzipSync(body).length).toBeLessThan(30_000);
  }
});

test("a link preview is a picture with the name drawn in it", async () => {
  const { world, venues, venueUrl } = await rankedCity();
  const inkOfName = async (name) => {
    await world.changeVenue(venues[0], { name });
    const { raw } = await open(world, previewTag((await open(world, venueUrl)).body, "image"));
    expect(await sharp(raw).metadata()).toMatchObject({ format: "png", width: 1200, height: 630 });
    const line = sharp(raw).extract({ left: 0, top: 110, width: 680, height: 80 });
    return (await line.greyscale().raw().toBuffer()).filter((level) => level < 100).length;
  };
  const short = await inkOfName("İş");
  expect(short).toBeGreaterThan(300);
  expect(await inkOfName("İş Çığ Şöğü")).toBeGreaterThan(3 * short);
  expect(await inkOfName("İş ☕ قهوة")).toBe(short);
  expect(await inkOfName("قهوة")).toBe(await inkOfName("Café"));
});

test("a preview is drawn whatever the district is called", async () => {
  const world = await startWorld();
  const { id, lat, lng } = await world.addVenue({ district: "Ko\uffffnak\u0001" });
  await addOutline(world, "Konak", [
    [lng, lat],
    [lng + 0.1, lat],
    [lng, lat + 0.1],
  ]);
  expect((await open(world, `/v/${id}/preview.png`)).status).toBe(200);
});

test("previews wait by address, and past that a refusal says when to return", async () => {
  const world = await startWorld();
  const venues = await world.addVenues(64);
  const ask = (n, from) => world.nobody.get(`/v/${venues[n].id}/preview.png`, undefined, { from });
  const done = [];
  const greedy = Array.from({ length: 24 }, (_, n) =>
    ask(n, `203.0.113.${n % 2}`).then(({ status }) => done.push(status))
  );
  expect((await ask(24, "203.0.113.2")).status).toBe(200);
  expect(done.length).toBeLessThan(6);
  await Promise.all(greedy);
  expect(new Set(done)).toEqual(new Set([200]));

  const crowd = Array.from({ length: 39 }, (_, n) => ask(25 + n, `203.0.113.${n}`));
  const refused = (await Promise.all(crowd)).find(({ status }) => status === 429);
  expect(refused.headers["retry-after"]).toBe("5");
});
