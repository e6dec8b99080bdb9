import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { startWorld } from "../support";
import { runPulse, servePulse } from "../support/cli";

const PUBLIC = "203.0.113.7";

/** Whether two requests count as one client's, seen from a limit of one identity an address. */
async function clientTeller(env) {
  const world = await startWorld({ env: { IDENTITIES_PER_ADDRESS_HOUR: "1", ...env } });
  const ask = ([from, chain]) =>
    world.nobody.post(
      "/auth/anonymous",
      { install_id: randomUUID() },
      { from, headers: { "x-forwarded-for": chain } }
    );
  return async (first, second) => {
    world.clock.advance(2 * 3600_000);
    expect((await ask(first)).status).toBe(200);
    return (await ask(second)).status === 429;
  };
}

test("unset, proxies on loopback and private addresses are believed, and no others", async () => {
  const areOne = await clientTeller();
  for (const proxy of ["127.0.0.1", "::1", "::ffff:10.1.2.3", "172.17.0.1", "fd00::2"]) {
    expect(await areOne([proxy, PUBLIC], [proxy, "203.0.113.8"])).toBe(false);
  }
  const local = (chain) => ["127.0.0.1", chain];
  expect(await areOne(local(`${PUBLIC}, 10.0.0.2:4000`), local(PUBLIC))).toBe(true);
  expect(await areOne(local(`10.0.0.9, ${PUBLIC}`), local(`198.51.100.1, ${PUBLIC}`))).toBe(true);
  expect(await areOne([PUBLIC, "198.51.100.1"], [PUBLIC, "198.51.100.2"])).toBe(true);
});

test("a number of proxies is believed wherever they stand, and 0 believes none", async () => {
  const behindOne = await clientTeller({ TRUST_PROXY: "1" });
  expect(await behindOne([PUBLIC, "198.51.100.1"], [PUBLIC, "198.51.100.2"])).toBe(false);
  const direct = await clientTeller({ TRUST_PROXY: "0" });
  expect(await direct(["10.0.0.1", "198.51.100.1"], ["10.0.0.1", "198.51.100.2"])).toBe(true);
});

test("a forwarded port is no part of the address", async () => {
  const areOne = await clientTeller();
  const pair = (...chains) => areOne(...chains.map((chain) => ["127.0.0.1", chain]));
  expect(await pair(`${PUBLIC}:1111`, `${PUBLIC}:2222`)).toBe(true);
  expect(await pair(`${PUBLIC}:1111`, "203.0.113.8:1111")).toBe(false);
  expect(await pair("[2a01:db8::1]:1111", "2a01:db8::2")).toBe(true);
  expect(await pair("[2a01:db8:1::1]:1111", "[2a01:db8:2::1]")).toBe(false);
});

test("links start with the host that a trusted proxy forwards", async () => {
  const world = await startWorld();
  const me = await world.visitor();
  const list = { id: randomUUID(), title: "Mine", position: 0, venue_ids: [] };
  await me.put("/lists", { lists: [{ ...list, updated_at: "2027-03-01T09:00:00Z" }] });
  const headers = {
    host: "inner:3000",
    "x-forwarded-host": "pulse.example",
    "x-forwarded-proto": "https",
  };
  const linkFrom = async (from) =>
    (await me.post(`/lists/${list.id}/share`, undefined, { from, headers })).body.url;
  expect(await linkFrom("127.0.0.1")).toMatch(/^https:\/\/pulse\.example\//);
  expect(await linkFrom(PUBLIC)).toMatch(/^http:\/\/inner:3000\//);
});

const [CLIENT, CDN] = ["198.51.100.1", "203.0.113.50"];

test.each([
  ["nginx", "1", "127.0.0.1", CLIENT, CLIENT, null],
  ["nginx, uncounted", "", "127.0.0.1", CLIENT, CLIENT, null],
  ["a CDN and nginx", "2", "127.0.0.1", `${CLIENT}, ${CDN}`, CLIENT, null],
  ["no proxy", "0", CLIENT, "", CLIENT, null],
  ["a CDN, uncounted", "", "127.0.0.1", `${CLIENT}, ${CDN}`, CDN, "too_few_trusted"],
  ["a CDN, left out of the count", "1", "127.0.0.1", `${CLIENT}, ${CDN}`, CDN, "too_few_trusted"],
  ["nginx, counted as none", "0", "127.0.0.1", CLIENT, "127.0.0.1", "too_few_trusted"],
  ["a bare proxy_pass", "1", "127.0.0.1", "", "127.0.0.1", "not_forwarded"],
  ["a bare proxy_pass, uncounted", "", "127.0.0.1", "", "127.0.0.1", "not_forwarded"],
  ["a silent proxy elsewhere", "1", CDN, "", CDN, "not_forwarded"],
  ["nginx, counted twice", "2", "127.0.0.1", CLIENT, CLIENT, "too_many_trusted"],
])(
  "Overview tells what the server sees behind %s",
  async (_, TRUST_PROXY, from, chain, address, fault) => {
    const world = await startWorld({ env: { TRUST_PROXY } });
    const options = { from, headers: chain ? { "x-forwarded-for": chain } : {} };
    const { body } = await (
      await world.reviewer()
    ).get("/review/overview", { city: "izmir" }, options);
    expect(body.connection).toMatchObject({ address, fault });
  }
);

test("with an https address, a server starts only once its proxies are counted", async () => {
  const env = { ...(await startWorld()).env, PUBLIC_URL: "https://pulse.example" };
  expect(await runPulse(["serve"], env)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^.*set TRUST_PROXY.*\n$/),
  });
  const { origin } = await servePulse({ ...env, TRUST_PROXY: "0" });
  expect((await fetch(`${origin}/health`)).status).toBe(200);
});
