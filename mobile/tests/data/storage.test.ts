import { MOST_CHARACTERS } from "@/data/copies";
import { PART_LENGTH, readValue, ROOT, writeValue } from "@/platform/storage";
import { device } from "../support/device";
import { restartApp, settle } from "../support/restart";
import { createStandIn } from "../support/standIn";

describe("stored values", () => {
  it("are split when long, between characters, and read back whole", async () => {
    const value = "🍔".repeat(3 * PART_LENGTH);
    await writeValue("long", value);
    for (const part of device.disk.values()) {
      expect(part.length).toBeLessThanOrEqual(PART_LENGTH);
      expect(part.isWellFormed()).toBe(true);
    }
    expect(await readValue("long")).toBe(value);
  });

  it("all carry the format version, and do not stop the app when damaged", async () => {
    const server = createStandIn();
    await (await restartApp(server)).user.vote(server.venues[0], "save");
    await settle();
    for (const key of device.disk.keys()) {
      expect(key.slice(0, ROOT.length)).toBe(ROOT);
      device.disk.set(key, '{"cut sh');
    }
    const app = await restartApp(server);
    expect(app.mine.saved).toEqual([server.venues[0]]);
  });
});

describe("copies of the server's answers", () => {
  const keyOf = (app, owner, name) => [app.user.prefixes[owner], name];

  it("open with their time while the server is silent", async () => {
    const server = createStandIn();
    const first = await restartApp(server);
    const key = keyOf(first, "public", "list");
    first.queries.setQueryData(key, "old", { updatedAt: 1234 });
    await settle();
    server.fate = () => new Promise(() => {});
    const { queries } = await restartApp(server);
    expect(queries.getQueryState(key)).toMatchObject({ data: "old", dataUpdatedAt: 1234 });
  });

  it("go with their identity, public ones too, since they tell what it looked at", async () => {
    const app = await restartApp(createStandIn());
    const keys = [keyOf(app, "public", "list"), keyOf(app, "identity", "list")];
    app.queries.setQueryData(keys[0], "everyone's");
    app.queries.setQueryData(keys[1], "private");
    await app.session.startAfresh();
    expect(keys.map((key) => app.queries.getQueryData(key))).toEqual([undefined, undefined]);
    expect([...device.disk.values()].join()).not.toContain("private");
  });

  it("make room by forgetting the oldest, but never the user's own or the cities", async () => {
    const server = createStandIn();
    const app = await restartApp(server);
    await app.user.vote(server.venues[0], "save");
    await app.flush();
    const long = "x".repeat(MOST_CHARACTERS / 10);
    for (let n = 0; n < 12; n++)
      app.queries.setQueryData(keyOf(app, "public", n), long, { updatedAt: Date.now() + n });
    app.queries.setQueryData(keyOf(app, "public", "huge"), long.repeat(11), {
      updatedAt: Date.now() + 99,
    });
    await settle();
    expect([...device.disk.values()].join("").length).toBeLessThan(MOST_CHARACTERS);
    server.fate = () => "lost";
    const next = await restartApp(server);
    const has = (name) => next.queries.getQueryData(keyOf(next, "public", name)) === long;
    expect([has(0), has(11), next.mine.saved]).toEqual([false, true, [server.venues[0]]]);
  });
});
