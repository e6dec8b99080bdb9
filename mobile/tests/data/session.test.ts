import { CITIES_KEY } from "@/data/session";
import { device, kill } from "../support/device";
import { killApp, restartApp, settle } from "../support/restart";
import { createStandIn, profileOf } from "../support/standIn";

const callsTo = (server, path) => server.requests.filter((request) => request.path === path);
const storedKeys = (userId) => [...device.disk.keys()].filter((key) => key.includes(userId));
const signIn = (app, data) => app.session.signIn(async () => ({ ok: true, data }));
const goOffline = (server) => (server.fate = () => "lost");
const goOnline = (server) => (server.fate = () => "delivered");

async function withQueuedVote() {
  const server = createStandIn({ takenEmail: "ada@example.com" });
  const app = await restartApp(server);
  server.fate = ({ method }) => (method === "PUT" ? "lost" : "delivered");
  await app.user.vote(server.venues[0], "like");
  await settle();
  return { server, app };
}

describe("starting", () => {
  it("asks for the cities and an identity at the same time on a first launch", async () => {
    const server = createStandIn({ isSample: true });
    const asked = [];
    server.fate = async ({ path }) => {
      asked.push(path);
      while (asked.length < 2) await settle();
      return "delivered";
    };
    const app = await restartApp(server);
    expect(asked.slice(0, 2)).toEqual(["/cities", "/auth/anonymous"]);
    expect(app.status).toBe("ready");
    expect(app.queries.getQueryData(CITIES_KEY)).toMatchObject({
      cities: server.cities,
      is_sample: true,
    });
  });

  it("is offline on a first launch without the server, until Retry finds it", async () => {
    const server = createStandIn();
    goOffline(server);
    const app = await restartApp(server);
    expect(app.status).toBe("offline");
    goOnline(server);
    await app.session.retry();
    expect(app.status).toBe("ready");
    expect(callsTo(server, "/auth/anonymous")).toHaveLength(1);
  });

  it("opens with points and saved venues while the server never answers", async () => {
    const server = createStandIn();
    await (await restartApp(server)).user.vote(server.venues[0], "save");
    await settle();
    server.fate = () => new Promise(() => {});
    const app = await restartApp(server);
    expect([app.status, app.mine.profile.points]).toEqual(["ready", 2]);
    expect(app.mine.saved).toEqual([server.venues[0]]);
  });

  it("opens after a reinstall whose keychain cannot be read", async () => {
    const server = createStandIn();
    await restartApp(server);
    device.disk.clear();
    device.isKeychainBroken = true;
    const app = await restartApp(server);
    expect(app.status).toBe("ready");
    await app.user.vote(server.venues[0], "like");
    expect(await app.flush()).toBe(0);
  });

  it("gets the identity back after a reinstall that kept the keychain", async () => {
    const server = createStandIn();
    await (await restartApp(server)).user.vote(server.venues[0], "save");
    await settle();
    device.disk.clear();
    const app = await restartApp(server);
    expect(callsTo(server, "/auth/anonymous")).toHaveLength(1);
    expect(app.mine.saved).toEqual([server.venues[0]]);
  });

  it("does not replace an identity because its token could not be read once", async () => {
    const { server } = await withQueuedVote();
    goOnline(server);
    device.isKeychainBroken = true;
    expect((await restartApp(server)).status).toBe("ended");
    device.isKeychainBroken = false;
    await restartApp(server);
    expect(callsTo(server, "/auth/anonymous")).toHaveLength(1);
    expect(profileOf(server.user).points).toBe(1);
  });
});

it("keeps the install id through a moment in which the keychain cannot be read", async () => {
  const app = await restartApp(createStandIn());
  const before = new Map(device.keychain);
  device.isKeychainBroken = true;
  await app.session.retry();
  expect(device.keychain).toEqual(before);
});

describe("another database at the same address", () => {
  it("is neither shown nor sent what was stored for the first, which keeps it", async () => {
    const { server: sample } = await withQueuedVote();
    const real = createStandIn({ venues: sample.venues });
    const app = await restartApp(real);
    expect([app.status, await app.flush()]).toEqual(["ready", 0]);
    expect(app.mine.votes.ballots).toEqual({});
    expect(real.user.ballots.size).toBe(0);

    goOnline(sample);
    await restartApp(sample);
    expect(profileOf(sample.user).points).toBe(1);
  });
});

describe("after a 401", () => {
  async function expired() {
    const { server, app } = await withQueuedVote();
    server.user.token = "revoked";
    goOnline(server);
    await app.flush();
    await settle();
    return { server, app };
  }

  it("waits for the user, and sends nothing meanwhile", async () => {
    const { server, app } = await expired();
    const sent = callsTo(server, "/votes").length;
    expect(await app.flush()).toBe(1);
    expect(app.status).toBe("ended");
    expect(callsTo(server, "/votes")).toHaveLength(sent);
    expect(callsTo(server, "/auth/anonymous")).toHaveLength(1);
  });

  it("remembers it through a restart without a connection", async () => {
    const { server } = await expired();
    goOffline(server);
    expect((await restartApp(server)).status).toBe("ended");
  });

  it("goes on by itself if the server turns out to know the token after all", async () => {
    const { server } = await expired();
    server.user.token = callsTo(server, "/votes").at(-1).headers.Authorization.split(" ")[1];
    const app = await restartApp(server);
    expect([app.status, await app.flush()]).toEqual(["ready", 0]);
  });

  it("goes on with the queue when the same account signs in", async () => {
    const { server, app } = await expired();
    await signIn(app, { token: server.user.token, profile: profileOf(server.user) });
    expect(await app.flush()).toBe(0);
    expect(profileOf(server.user).points).toBe(1);
  });

  it("starts afresh with the same city and install id, and nothing of the old user", async () => {
    const { server, app } = await expired();
    const oldId = server.user.id;
    app.device.preferences.setState({ city: "izmir" });
    await app.session.startAfresh();
    await settle();
    const [first, second] = callsTo(server, "/auth/anonymous");
    expect(second.body).toEqual(first.body);
    expect(app.device.preferences.getState().city).toBe("izmir");
    expect([await app.flush(), app.mine.profile.points]).toEqual([0, 0]);
    expect(storedKeys(oldId)).toEqual([]);
    expect(server.user.ballots.size).toBe(0);
  });
});

describe("a merge", () => {
  const merge = (app) => app.account.merge("token");

  it("hands the queue to the merged account, wherever the app is killed", async () => {
    for (let lastWrite = 1, isDone = false; !isDone; lastWrite++) {
      await killApp();
      device.disk.clear();
      device.keychain.clear();
      const { server, app } = await withQueuedVote();
      const oldId = server.user.id;
      let writes = 0;
      device.beforeAccess = (kind) => kind === "write" && ++writes > lastWrite && kill();
      void merge(app);
      await settle();
      isDone = writes <= lastWrite;
      device.beforeAccess = null;

      goOnline(server);
      const next = await restartApp(server);
      if (next.status === "ended") {
        await signIn(next, { token: server.user.token, profile: profileOf(server.user) });
      }
      expect(await next.flush()).toBe(0);
      expect(next.mine.profile).toEqual(profileOf(server.user));
      expect(next.mine.profile).toMatchObject({ is_anonymous: false, points: 1 });
      expect(storedKeys(oldId)).toEqual([]);
    }
  });

  it("keeps its profile when a repeated vote is answered with the former identity's", async () => {
    const { server, app } = await withQueuedVote();
    server.fate = ({ method }) => (method === "PUT" ? "answer_lost" : "delivered");
    await app.flush();
    await merge(app);
    await settle();
    server.fate = ({ method }) => (method === "PUT" ? "delivered" : "lost");
    expect(await app.flush()).toBe(0);
    expect(app.mine.profile).toEqual(profileOf(server.user));
  });

  it("is not taken for an ended session while its answer is on the way", async () => {
    const { app } = await withQueuedVote();
    const statuses = new Set();
    app.session.state.subscribe(({ status }) => statuses.add(status));
    await app.session.signIn(async () => {
      const answer = await app.user.api.post("/auth/merge");
      expect((await app.user.api.get("/me")).failure.kind).toBe("unauthorized");
      return answer;
    });
    await settle();
    expect([...statuses]).toEqual(["ready"]);
  });

  it("keeps the guest's area", async () => {
    const { app } = await withQueuedVote();
    app.device.setArea("izmir", { districts: ["Konak"] });
    await merge(app);
    expect(app.device.preferences.getState().areaByCity.izmir).toEqual({ districts: ["Konak"] });
  });

  it("stores the new token although the screen was locked meanwhile", async () => {
    const { server, app } = await withQueuedVote();
    device.isLocked = true;
    await merge(app);
    expect((await restartApp(server)).status).toBe("ready");
  });
});

it.each([
  ["a guest's queue to the account that signs in", null, 1],
  ["an account's queue to no other account", "deniz@example.com", 0],
])("hands %s", async (_, email, votes) => {
  const server = createStandIn();
  const app = await restartApp(server);
  server.user.email = email;
  await app.user.refresh();
  goOffline(server);
  await app.user.vote(server.venues[0], "like");
  const other = { method: "POST", path: "/auth/anonymous", body: { install_id: "other" } };
  await signIn(app, server.handle(other).body);
  goOnline(server);
  expect([await app.flush(), server.user.ballots.size]).toEqual([0, votes]);
});

it("keeps preferences through a restart", async () => {
  const server = createStandIn();
  for (const [city, slug] of [
    ["izmir", "burger"],
    ["istanbul", "meyhane"],
  ]) {
    (await restartApp(server)).device.setCategory(city, slug);
    await settle();
  }
  const { categoryByCity } = (await restartApp(server)).device.preferences.getState();
  expect(categoryByCity).toEqual({ izmir: "burger", istanbul: "meyhane" });
});
