import { PART_LENGTH, readValue, writeValue } from "@/services/storage";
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
    await (await restartApp(server)).vote(server.venues[0], "save");
    await settle();
    for (const key of device.disk.keys()) {
      expect(key).toMatch(/^pulse\/v1\//);
      device.disk.set(key, '{"cut sh');
    }
    const app = await restartApp(server);
    expect(app.useVotes.getState().saved).toEqual([server.venues[0]]);
  });

  it("survive a write made before they have loaded", async () => {
    const server = createStandIn();
    const open = async () =>
      (await restartApp(server)).persistedStore("notes", "identity", { all: [] });
    const add = (store, note) => store.update(({ all }) => ({ all: [...all, note] }));
    await add(await open(), "first");
    await add(await open(), "second");
    const store = await open();
    await store.loaded();
    expect(store.getState().all).toEqual(["first", "second"]);
  });
});

describe("a cached resource", () => {
  const answer = (data) => async () => ({ ok: true, data });
  const shown = (app) => Object.values(app.useResources.getState());

  it("shows the stored copy and its time while the server is still silent", async () => {
    const server = createStandIn();
    const first = await restartApp(server);
    await first.refreshResource("public", "list", answer("old"));
    const [{ fetchedAt }] = shown(first);
    const app = await restartApp(server);
    void app.refreshResource("public", "list", () => new Promise(() => {}));
    await settle();
    expect(shown(app)).toEqual([{ data: "old", fetchedAt, failure: null, isRefreshing: true }]);
  });

  it("is not overwritten by an older answer that arrives last", async () => {
    const app = await restartApp(createStandIn());
    const slow = app.refreshResource("public", "list", () => settle().then(answer("old")));
    await app.refreshResource("public", "list", answer("new"));
    await slow;
    expect(shown(app)).toMatchObject([{ data: "new" }]);
  });

  it("goes with its identity, while a public one stays", async () => {
    const app = await restartApp(createStandIn());
    await app.refreshResource("public", "list", answer("everyone's"));
    await app.refreshResource("identity", "list", answer("private"));
    await app.startAfresh();
    expect(shown(app)).toMatchObject([{ data: "everyone's" }]);
    expect([...device.disk.values()].join()).not.toContain("private");
  });

  it("makes room by forgetting the least recently fetched", async () => {
    const app = await restartApp(createStandIn());
    for (let n = 0; n <= 150; n++) await app.refreshResource("public", `venue-${n}`, answer(n));
    const names = [...device.disk.keys()].flatMap((key) => /venue-\d+$/.exec(key) ?? []);
    expect(names).toHaveLength(150);
    expect(names).not.toContain("venue-0");
  });
});
