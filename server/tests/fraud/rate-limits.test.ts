import { HOUR, MINUTE } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { startWorld, times } from "../support";

const passed = (answers) => answers.filter(({ status }) => status === 200).length;
const enrol = (world, options) =>
  world.nobody.post("/auth/anonymous", { install_id: "a" }, { from: "203.0.113.1", ...options });

test("an address gets 300 new identities an hour over all servers, whatever header it forges", async () => {
  const world = await startWorld();
  const other = await startWorld({ beside: world });
  const answers = await times(305, (n) =>
    enrol(n % 2 ? world : other, { headers: { "x-forwarded-for": `198.51.100.${n % 250}` } })
  );
  expect(passed(answers)).toBe(300);
  expect((await enrol(world, { from: "203.0.113.7" })).status).toBe(200);

  world.clock.advance(HOUR - 1);
  const { status, body, headers } = await enrol(world);
  expect([status, body.reason, headers["retry-after"]]).toEqual([429, "rate_limited", "1"]);
  world.clock.advance(1);
  expect((await enrol(world)).status).toBe(200);
});

test("an identity may send 1,200 requests in a minute, in one burst too", async () => {
  const world = await startWorld();
  const [me, neighbour] = await times(2, () => world.visitor());
  expect(passed(await times(1201, () => me.get("/me")))).toBe(1200);
  expect((await neighbour.get("/me")).status).toBe(200);
  world.clock.advance(MINUTE);
  expect((await me.get("/me")).status).toBe(200);
});

test("an address's requests are counted across servers, to within a tenth for each", async () => {
  const env = { REQUESTS_PER_ADDRESS_MINUTE: "100" };
  const world = await startWorld({ env });
  const servers = [world, await startWorld({ env, beside: world })];
  const answers = [];
  for (let n = 0; n < 200; n++) answers.push(await servers[n % 2].nobody.get("/cities"));
  expect(passed(answers)).toBeGreaterThanOrEqual(100);
  expect(passed(answers)).toBeLessThanOrEqual(120);
  expect((await world.nobody.get("/cities", {}, { from: "203.0.113.7" })).status).toBe(200);
});
