import { randomUUID } from "node:crypto";
import { restartApp } from "../support/restart";
import { createStandIn } from "../support/standIn";

async function start(...fates) {
  const server = createStandIn();
  const app = await restartApp(server);
  const tries = [];
  server.fate = (request) => fates[tries.push(request) - 1] ?? "delivered";
  return { server, app, tries };
}

it("tries a request that timed out twice more, and no more", async () => {
  const lucky = await start("timeout", "timeout");
  expect((await lucky.app.request("GET", "/me")).ok).toBe(true);
  const { app, tries } = await start("timeout", "timeout", "timeout");
  expect((await app.request("GET", "/me")).failure).toEqual({ kind: "unreachable" });
  expect(tries).toHaveLength(3);
  expect(app.http.defaults.timeout).toBe(10_000);
});

it("takes a network error after ten seconds for a timeout, as Android reports one", async () => {
  const { server, app } = await start();
  const fates = ["lost", "lost"];
  let time = Date.now();
  const clock = jest.spyOn(Date, "now").mockImplementation(() => time);
  server.fate = () => {
    time += 10_000;
    return fates.pop() ?? "delivered";
  };
  const result = await app.request("GET", "/me");
  clock.mockRestore();
  expect(result.ok).toBe(true);
});

it("lets the network library call no host of its own", async () => {
  const { app } = await start();
  expect(app.netInfo.configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  ["GET", 2],
  ["DELETE", 1],
])("sends a %s %i times in all when there is no network", async (method, times) => {
  const { app, tries } = await start("lost", "lost", "lost");
  expect((await app.request(method, "/me")).failure).toEqual({ kind: "unreachable" });
  expect(tries).toHaveLength(times);
});

it("gets the first answer to a check-in whose answer was lost, and counts it once", async () => {
  const { server } = await start("answer_lost");
  const [{ id, lat, lng }] = server.venues;
  const body = { venue_id: id, lat, lng, accuracy_m: 10, action_id: randomUUID() };
  const result = await require("@/api/checkIns").postCheckIn(body);
  expect(result).toMatchObject({ ok: true, data: { profile: { points: 10 } } });
  expect(server.user.checkIns).toHaveLength(1);
});

it("names the database and the language, and sends the token only where it is needed", async () => {
  const { server, app, tries } = await start();
  await require("@/i18n").i18n.changeLanguage("tr");
  await app.request("GET", "/me");
  await app.publicGet("/categories", { city: "izmir" });
  const [own, open] = tries.map(({ headers }) => headers);
  expect(own).toMatchObject({
    Authorization: `Bearer ${server.user.token}`,
    "Accept-Language": "tr",
    "pulse-database": server.databaseId,
  });
  expect(open).not.toHaveProperty("Authorization");
});

it("withholds an answer that was meant for the identity before", async () => {
  let deliver;
  const { app } = await start(new Promise((resolve) => (deliver = resolve)));
  const asked = app.request("GET", "/me");
  await app.startAfresh();
  deliver("delivered");
  expect((await asked).failure).toEqual({ kind: "superseded" });
  expect(app.useSession.getState().status).toBe("ready");
});
