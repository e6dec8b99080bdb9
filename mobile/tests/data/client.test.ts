import { randomUUID } from "node:crypto";
import { postCheckIn } from "@/api/checkIns";
import { http } from "@/api/client";
import { i18n } from "@/i18n";
import { netInfo } from "../support/device";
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
  expect((await lucky.app.user.api.get("/me")).ok).toBe(true);
  const { app, tries } = await start("timeout", "timeout", "timeout");
  expect((await app.user.api.get("/me")).failure).toEqual({
    kind: "unreachable",
    hasTimedOut: true,
  });
  expect(tries).toHaveLength(3);
  expect(http.defaults.timeout).toBe(10_000);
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
  const result = await app.user.api.get("/me");
  clock.mockRestore();
  expect(result.ok).toBe(true);
});

it("lets the network library call no host of its own", async () => {
  await start();
  expect(netInfo.configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  ["GET", 2],
  ["DELETE", 1],
])("sends a %s %i times in all when there is no network", async (method, times) => {
  const { app, tries } = await start("lost", "lost", "lost");
  expect((await app.user.api[method.toLowerCase()]("/me")).failure).toEqual({
    kind: "unreachable",
    hasTimedOut: false,
  });
  expect(tries).toHaveLength(times);
});

it("gets the first answer to a check-in whose answer was lost, and counts it once", async () => {
  const { server, app } = await start("answer_lost");
  const [{ id, lat, lng }] = server.venues;
  const body = { venue_id: id, lat, lng, accuracy_m: 10, action_id: randomUUID() };
  const result = await postCheckIn(app.user.api, body);
  expect(result).toMatchObject({ ok: true, data: { profile: { points: 10 } } });
  expect(server.user.checkIns).toHaveLength(1);
});

it("names the database and the language, and sends the token only where it is needed", async () => {
  const { server, app, tries } = await start();
  await i18n.changeLanguage("tr");
  await app.user.api.get("/me");
  await app.user.api.getOpenly("/categories", { city: "izmir" });
  await i18n.changeLanguage("en");
  const [own, open] = tries.map(({ headers }) => headers);
  expect(own).toMatchObject({
    Authorization: `Bearer ${server.user.token}`,
    "Accept-Language": "tr",
    "pulse-database": server.databaseId,
  });
  expect(open).not.toHaveProperty("Authorization");
});

it("takes neither an answer nor a 401 that was meant for the identity before", async () => {
  const { server, app } = await start();
  await app.user.vote(server.venues[0], "save");
  await app.flush();
  let deliver;
  const late = new Promise((resolve) => (deliver = resolve));
  const old = `Bearer ${server.user.token}`;
  server.fate = ({ headers, method }) =>
    headers.Authorization === old && method === "GET" ? late : "delivered";
  const reading = app.user.refresh();
  await app.session.startAfresh();
  deliver("delivered");
  await reading;
  await app.flush();
  expect([app.status, app.mine.saved, app.mine.profile.points]).toEqual(["ready", [], 0]);
});
