import { device } from "../support/device";
import { restartApp, settle } from "../support/restart";
import { createStandIn } from "../support/standIn";

/** Makes one kind of access fail for the keys that match. Listing the keys has the key "". */
function breakDisk(failing, pattern) {
  device.beforeAccess = (kind, key = "") => {
    if (kind === failing && pattern.test(String(key))) throw new Error("disk I/O error");
  };
}
const mendDisk = () => (device.beforeAccess = null);

/** A like and a list that the server has not heard of. */
async function withUnsentWork() {
  const server = createStandIn({ takenEmail: "ada@example.com" });
  const app = await restartApp(server);
  server.fate = ({ method }) => (method === "PUT" ? "lost" : "delivered");
  await app.user.vote(server.venues[0], "like");
  await app.user.lists.create("Tour");
  await settle();
  return { server, app };
}

async function received(server, app) {
  server.fate = () => "delivered";
  await app.flush();
  const votes = server.requests.filter(({ method, path }) => `${method} ${path}` === "PUT /votes");
  return {
    votes: votes.map(({ body }) => body.kind),
    lists: server.user.lists.map(({ title }) => title).sort(),
  };
}

it.each([
  ["an action", /outbox/],
  ["the list of keys", /^$/],
])("takes no vote while %s cannot be read, and then keeps the order", async (_, pattern) => {
  const { server } = await withUnsentWork();
  breakDisk("read", pattern);
  const app = await restartApp(server);
  expect(await app.user.vote(server.venues[1], "skip")).toBeNull();
  expect(app.device.notices.getState()).toMatchObject([{ key: "sync.storageFull" }]);
  mendDisk();
  await app.user.vote(server.venues[1], "skip");
  expect((await received(server, app)).votes).toEqual(["like", "skip"]);
});

it("sends what it could not read at the start once it can", async () => {
  const { server } = await withUnsentWork();
  breakDisk("read", /outbox/);
  const app = await restartApp(server);
  mendDisk();
  expect(await received(server, app)).toEqual({ votes: ["like"], lists: ["Tour"] });
});

it.each([
  ["read", /outbox/],
  ["write", /outbox/],
])("finishes a merge at the next start after a failed %s of %s", async (kind, pattern) => {
  const { server, app } = await withUnsentWork();
  const oldId = server.user.id;
  breakDisk(kind, pattern);
  await app.account.merge("token");
  await settle();
  mendDisk();
  const next = await restartApp(server);
  expect(await received(server, next)).toEqual({ votes: ["like"], lists: ["Tour"] });
  expect([...device.disk.keys()].join()).not.toContain(oldId);
});

it("finishes the wipe of a sign-out at the next start", async () => {
  const { server, app } = await withUnsentWork();
  const oldId = server.user.id;
  breakDisk("write", RegExp(oldId));
  await app.session.startAfresh();
  mendDisk();
  const next = await restartApp(server);
  expect(await received(server, next)).toEqual({ votes: [], lists: [] });
  expect([...device.disk.keys()].join()).not.toContain(oldId);
});
