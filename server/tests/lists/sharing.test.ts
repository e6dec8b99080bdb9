import { describe, expect, it } from "vitest";
import { idsOf, startWithVisitor } from "./support";

async function startShared({ env, title = "Burger tour" } = {}) {
  const setting = await startWithVisitor({ env });
  const { world, me, venues, aList, send } = setting;
  const list = aList({ title, venue_ids: idsOf(venues) });
  await send(list);
  const sharePath = `/lists/${list.id}/share`;
  const headers = { host: "pulse.test:3000" };
  const { token, url } = (await me.post(sharePath, undefined, { headers })).body;
  const read = () => world.nobody.get(`/shared/${token}`);
  const page = (headers) => world.nobody.get(new URL(url).pathname, {}, { headers });
  return { ...setting, list, sharePath, token, url, read, page };
}

describe("a share link", () => {
  it("shows anyone the list as it is now, and nothing else", async () => {
    const { venues, list, edited, send, read } = await startShared();
    await send(edited(list, { title: "Two only", venue_ids: [venues[2].id, venues[0].id] }));
    expect((await read()).body).toEqual({ title: "Two only", venues: [venues[2], venues[0]] });
  });

  it("is at PUBLIC_URL, or else where the request was sent", async () => {
    const plain = await startShared();
    expect(plain.url).toBe(`http://pulse.test:3000/s/${plain.token}`);
    const named = await startShared({ env: { PUBLIC_URL: "https://pulse.example/" } });
    expect(named.url).toBe(`https://pulse.example/s/${named.token}`);
  });

  it("stays the same when asked for again, and is no part of a synced list", async () => {
    const { me, list, edited, send, myLists, sharePath, token } = await startShared();
    expect((await me.post(sharePath)).body.token).toBe(token);
    expect(await myLists()).toMatchObject([{ updated_at: list.updated_at }]);
    await send(edited(list, { share_token: "chosen" }));
    expect(await myLists()).toMatchObject([{ share_token: token }]);
  });

  it("stays dead once sharing was turned off, even when the list is shared again", async () => {
    const { me, sharePath, token, read, page } = await startShared();
    await me.delete(sharePath);
    expect((await me.post(sharePath)).body.token).not.toBe(token);
    expect([(await read()).status, (await page()).status]).toEqual([404, 404]);
  });

  it("stays dead once the list was deleted, even when a later edit brings it back", async () => {
    const { me, list, edited, send, sharePath, read } = await startShared();
    await send(edited(list, { deleted: true }));
    expect((await me.post(sharePath)).status).toBe(404);
    expect((await send(edited(list))).body.lists).toMatchObject([{ share_token: null }]);
    expect((await read()).status).toBe(404);
  });

  it("cannot be fetched or ended by another user", async () => {
    const { world, sharePath, read } = await startShared();
    const other = await world.visitor();
    expect((await other.post(sharePath)).status).toBe(404);
    expect((await other.delete(sharePath)).status).toBe(404);
    expect((await read()).status).toBe(200);
  });
});

describe("the shared page", () => {
  it("holds the title, the venues in order and the ways into the app, but not the owner", async () => {
    const { world, me, list, token, page } = await startShared();
    const { status, headers, body } = await page();
    expect([status, headers["content-type"]]).toEqual([200, "text/html; charset=utf-8"]);
    expect(body).toMatch(/<h1>Burger tour<\/h1>.*Venue 1.*Venue 2.*Venue 3/s);
    for (const part of [`"/app/shared/${token}"`, `"pulse://shared/${token}"`, "noindex"]) {
      expect(body).toContain(part);
    }
    for (const part of [me.id, list.id, "<script", "OpenStreetMap"]) {
      expect(body).not.toContain(part);
    }
    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
    });
    expect(world.logs.join()).not.toContain(token);
  });

  it("keeps markup in a title or a name as text", async () => {
    const { world, venues, page } = await startShared({ title: '"><b>{{token}}</b>' });
    await world.changeVenue(venues[0], { name: "<i>Köz</i> & Ekmek" });
    const { body } = await page();
    expect(body).not.toMatch(/<b>|<i>/);
    expect(body).toContain('content="&quot;&gt;&lt;b&gt;{{token}}');
    expect(body).toContain("&amp; Ekmek");
  });

  it("marks a hidden venue, and credits OpenStreetMap where due", async () => {
    const { world, venues, page } = await startShared();
    await world.changeVenue(venues[1], { status: "hidden", from_osm: 1 });
    expect((await page()).body).toMatch(/Venue 2.*No longer listed.*Venue 3.*OpenStreetMap/s);
  });

  it("speaks the reader's language, or else English", async () => {
    const { page } = await startShared();
    for (const [accepted, language] of [
      ["tr-TR,tr;q=0.9,en;q=0.8", "tr"],
      ["de,tr;q=0.5", "tr"],
      ["en-GB,tr;q=0.5", "en"],
      ["de", "en"],
      [";;,", "en"],
    ]) {
      expect((await page({ "accept-language": accepted })).body).toContain(`lang="${language}"`);
    }
    expect((await page({ "accept-language": "tr" })).body).toContain("Kafe · Konak, İzmir");
  });

  it("says when the list is empty", async () => {
    const { list, edited, send, page } = await startShared();
    await send(edited(list, { venue_ids: [] }));
    expect((await page()).body).toContain("There is no venue on this list yet.");
  });

  it("explains a link that leads nowhere", async () => {
    const { world, token } = await startShared();
    for (const broken of [token.slice(0, -1), "%00", "%C4%B0", ""]) {
      const { status, body } = await world.nobody.get(`/s/${broken}`);
      expect([status, body]).toEqual([404, expect.stringContaining("no longer shared")]);
    }
  });
});
