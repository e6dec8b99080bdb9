import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { startWorld } from "../support";
import { open, textOf } from "./support";

const HTML = "text/html; charset=utf-8";

test("a link that a sentence left punctuation on still opens its page", async () => {
  const world = await startWorld();
  const venue = await world.addVenue();
  const me = await world.visitor();
  const list = { id: randomUUID(), title: "Tour", position: 0, venue_ids: [venue.id] };
  await me.put("/lists", { lists: [{ ...list, updated_at: "2027-03-01T09:00:00Z" }] });
  const { url } = (await me.post(`/lists/${list.id}/share`)).body;
  for (const link of [url, `/v/${venue.id}`, "/t/izmir/cafe/trend", "/privacy"]) {
    const { body } = await open(world, link);
    for (const ending of [".", "/", ").", "/."]) {
      expect(await open(world, link + ending, { accept: "*/*" })).toMatchObject({
        status: 200,
        body,
      });
    }
  }
});

test("a dead or unknown link gives a page", async () => {
  const world = await startWorld();
  const hidden = await world.addVenue({ status: "hidden" });
  const links = [`/v/${hidden.id}`, "/v/cut-sho", "/v/%", "/t/izmir", "/t/atlantis/cafe/trend"];
  for (const link of [...links, "/nothing", "//other.example/."]) {
    const { status, headers, body } = await open(world, link);
    expect([link, status >= 400 && status < 500, headers["content-type"]]).toEqual([
      link,
      true,
      HTML,
    ]);
    expect(textOf(body)).toContain("This link leads nowhere");
  }
});

test("a program still gets JSON, and so does a browser at the API", async () => {
  const world = await startWorld();
  expect((await world.nobody.get("/nothing")).body.reason).toBe("not_found");
  expect((await open(world, `/venues/${randomUUID()}`)).body.reason).toBe("unknown_venue");
});

test("a page that is refused for now says to try again", async () => {
  const world = await startWorld({ env: { REQUESTS_PER_ADDRESS_MINUTE: "1" } });
  await open(world, "/privacy");
  const { status, body } = await open(world, "/privacy", { "accept-language": "tr" });
  expect([status, textOf(body)]).toEqual([429, expect.stringContaining("tekrar dene")]);
});

test("the privacy and deletion pages name the operator, in both languages", async () => {
  const env = { OPERATOR_NAME: "Lodos & Co", OPERATOR_EMAIL: "privacy@pulse.example" };
  const [named, unnamed] = [await startWorld({ env }), await startWorld()];
  for (const [link, words] of Object.entries({
    "/privacy": "90 days",
    "/privacy?lang=tr": "90 gün",
    "/delete-account": 'href="/app/email/delete',
    "/terms": "not tolerated",
    "/terms?lang=tr": "Nelere izin yok",
    "/delete-account?lang=tr": "Verilerimi sil",
  })) {
    const { body } = await open(named, link);
    for (const part of [words, "Lodos &amp; Co", '"mailto:privacy@pulse.example"']) {
      expect(body).toContain(part);
    }
    expect((await open(unnamed, link)).body).not.toContain("mailto:");
  }
});

test("the server vouches for the apps that its settings name, and for no other", async () => {
  const fingerprint = Array(32).fill("AB").join(":");
  const world = await startWorld({
    env: {
      IOS_APP_ID: "ABCDE12345.com.example.pulse",
      ANDROID_APP_ID: "com.example.pulse",
      ANDROID_CERT_SHA256: fingerprint,
    },
  });
  const [apple, android] = ["apple-app-site-association", "assetlinks.json"].map(
    (file) => (server) => server.nobody.get(`/.well-known/${file}`)
  );
  expect((await apple(world)).body.applinks.details).toEqual([
    {
      appIDs: ["ABCDE12345.com.example.pulse"],
      components: [{ "/": "/s/*" }, { "/": "/t/*" }, { "/": "/v/*" }],
    },
  ]);
  expect((await android(world)).body).toMatchObject([
    { target: { package_name: "com.example.pulse", sha256_cert_fingerprints: [fingerprint] } },
  ]);
  const plain = await startWorld();
  expect([(await apple(plain)).status, (await android(plain)).status]).toEqual([404, 404]);
});
