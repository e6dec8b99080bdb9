import { device } from "../support/device";
import { loadApp, restartApp, settle } from "../support/restart";
import { createStandIn, profileOf } from "../support/standIn";

const callsTo = (server, path) => server.requests.filter((request) => request.path === path);
const storedKeys = (userId) => [...device.disk.keys()].filter((key) => key.includes(userId));
const goOffline = (server) => (server.fate = () => "lost");
const goOnline = (server) => (server.fate = () => "delivered");

async function withQueuedVote() {
  const server = createStandIn({ takenEmail: "ada@example.com" });
  const app = await restartApp(server);
  server.fate = ({ method }) => (method === "PUT" ? "lost" : "delivered");
  await app.vote(server.venues[0], "like");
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
    expect(app.useSession.getState()).toMatchObject({ status: "ready", isSample: true });
    expect(app.useCatalogue.getState().cities).toEqual(server.cities);
  });

  it("is offline on a first launch without the server, until Retry finds it", async () => {
    const server = createStandIn();
    goOffline(server);
    const app = await restartApp(server);
    expect(app.useSession.getState().status).toBe("offline");
    goOnline(server);
    await app.retry();
    expect(app.useSession.getState().status).toBe("ready");
    expect(callsTo(server, "/auth/anonymous")).toHaveLength(1);
  });

  it("opens with points and saved venues while the server never answers", async () => {
    const server = createStandIn();
    await (await restartApp(server)).vote(server.venues[0], "save");
    await settle();
    server.fate = () => new Promise(() => {});
    const app = await restartApp(server);
    expect(app.useSession.getState()).toMatchObject({ status: "ready", profile: { points: 2 } });
    expect(app.useVotes.getState().saved).toEqual([server.venues[0]]);
  });

  it("opens after a reinstall whose keychain cannot be read", async () => {
    const server = createStandIn();
    await restartApp(server);
    device.disk.clear();
    device.isKeychainBroken = true;
    const app = await restartApp(server);
    expect(app.useSession.getState().status).toBe("ready");
    await app.vote(server.venues[0], "like");
    expect(await app.flushOutbox()).toBe(0);
  });

  it("gets the identity back after a reinstall that kept the keychain", async () => {
    const server = createStandIn();
    await (await restartApp(server)).vote(server.venues[0], "save");
    await settle();
    device.disk.clear();
    const app = await restartApp(server);
    expect(callsTo(server, "/auth/anonymous")).toHaveLength(1);
    expect(app.useVotes.getState().saved).toEqual([server.venues[0]]);
  });

  it("does not replace an identity because its token could not be read once", async () => {
    const { server } = await withQueuedVote();
    goOnline(server);
    device.isKeychainBroken = true;
    expect((await restartApp(server)).useSession.getState().status).toBe("expired");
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
  await app.retry();
  expect(device.keychain).toEqual(before);
});

describe("another database at the same address", () => {
  it("is neither shown nor sent what was stored for the first, which keeps it", async () => {
    const { server: sample } = await withQueuedVote();
    const real = createStandIn({ venues: sample.venues });
    const app = await restartApp(real);
    expect(app.useSession.getState()).toMatchObject({ status: "ready", waiting: 0 });
    expect(app.useVotes.getState().ballots).toEqual({});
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
    await app.flushOutbox();
    return { server, app };
  }

  it("waits for the user, and sends nothing meanwhile", async () => {
    const { server, app } = await expired();
    const sent = callsTo(server, "/votes").length;
    expect(await app.flushOutbox()).toBe(1);
    expect(app.useSession.getState().status).toBe("expired");
    expect(callsTo(server, "/votes")).toHaveLength(sent);
    expect(callsTo(server, "/auth/anonymous")).toHaveLength(1);
  });

  it("goes on with the queue when the same account signs in", async () => {
    const { server, app } = await expired();
    await app.adoptSession({ token: server.user.token, profile: profileOf(server.user) });
    expect(await app.flushOutbox()).toBe(0);
    expect(profileOf(server.user).points).toBe(1);
  });

  it("starts afresh with the same city and install id, and nothing of the old user", async () => {
    const { server, app } = await expired();
    const oldId = server.user.id;
    app.setCity("izmir");
    await app.startAfresh();
    await settle();
    const [first, second] = callsTo(server, "/auth/anonymous");
    expect(second.body).toEqual(first.body);
    expect(app.usePreferences.getState().city).toBe("izmir");
    expect(app.useSession.getState()).toMatchObject({ waiting: 0, profile: { points: 0 } });
    expect(storedKeys(oldId)).toEqual([]);
    expect(server.user.ballots.size).toBe(0);
  });
});

describe("a merge", () => {
  const merge = (app) => app.mergeSession(() => app.request("POST", "/auth/merge", { body: {} }));

  it("hands the queue to the merged account, wherever the app is killed", async () => {
    for (let lastWrite = 1, isDone = false; !isDone; lastWrite++) {
      device.disk.clear();
      device.keychain.clear();
      const { server, app } = await withQueuedVote();
      const oldId = server.user.id;
      let writes = 0;
      device.beforeAccess = (kind) => kind === "write" && ++writes > lastWrite && app.kill();
      void merge(app);
      await settle();
      isDone = writes <= lastWrite;
      device.beforeAccess = null;

      goOnline(server);
      const next = await restartApp(server);
      if (next.useSession.getState().status === "expired") {
        await next.adoptSession({ token: server.user.token, profile: profileOf(server.user) });
      }
      expect(await next.flushOutbox()).toBe(0);
      expect(next.useSession.getState().profile).toEqual(profileOf(server.user));
      expect(next.useSession.getState().profile).toMatchObject({ is_anonymous: false, points: 1 });
      expect(storedKeys(oldId)).toEqual([]);
    }
  });

  it("keeps its profile when a repeated vote is answered with the former identity's", async () => {
    const { server, app } = await withQueuedVote();
    server.fate = ({ method }) => (method === "PUT" ? "answer_lost" : "delivered");
    await app.flushOutbox();
    await merge(app);
    await settle();
    server.fate = ({ method }) => (method === "PUT" ? "delivered" : "lost");
    expect(await app.flushOutbox()).toBe(0);
    expect(app.useSession.getState().profile).toEqual(profileOf(server.user));
  });

  it("is not taken for an ended session while its answer is on the way", async () => {
    const { app } = await withQueuedVote();
    const statuses = new Set();
    app.useSession.subscribe(({ status }) => statuses.add(status));
    await app.mergeSession(async () => {
      const answer = await app.request("POST", "/auth/merge");
      expect((await app.request("GET", "/me")).failure.kind).toBe("unauthorized");
      return answer;
    });
    expect([...statuses]).toEqual(["ready"]);
  });

  it("stores the new token although the screen was locked meanwhile", async () => {
    const { server, app } = await withQueuedVote();
    device.isLocked = true;
    await merge(app);
    expect((await restartApp(server)).useSession.getState().status).toBe("ready");
  });

  it("is not what a plain sign-in to another account does", async () => {
    const { server, app } = await withQueuedVote();
    const other = server.handle({
      method: "POST",
      path: "/auth/anonymous",
      body: { install_id: "other" },
    });
    await app.adoptSession(other.body);
    goOnline(server);
    expect(await app.flushOutbox()).toBe(0);
    expect(server.user.ballots.size).toBe(0);
  });
});

it("keeps a preference set before the stored ones had loaded, and those too", async () => {
  const server = createStandIn();
  (await restartApp(server)).setCategory("izmir", "burger");
  await settle();
  loadApp(server).setCategory("istanbul", "meyhane");
  await settle();
  expect((await restartApp(server)).usePreferences.getState().categoryByCity).toEqual({
    izmir: "burger",
    istanbul: "meyhane",
  });
});
