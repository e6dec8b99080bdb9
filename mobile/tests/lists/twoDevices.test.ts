import { MINUTE } from "@pulse/domain/rules/time";
import fc from "fast-check";
import { device, wipeDevice } from "../support/device";
import { killApp, restartApp, settle } from "../support/restart";
import { createStandIn } from "../support/standIn";
import { setOnline, shown, stored } from "./support";

const EDITS = {
  create: (app, _, { title }) => app.user.lists.create(title),
  rename: (app, { id }, { title }) => app.user.lists.rename(id, title),
  add: (app, { id }, { venue }) => app.user.lists.add(id, venue),
  remove: (app, { id }, { venue }) => app.user.lists.remove(id, venue),
  reverse: (app, { id, venues }) => app.user.lists.reorder(id, venues.map((v) => v.id).reverse()),
  delete: (app, { id }) => app.user.lists.delete(id),
};

/** One device is opened, makes some edits and is killed, without a connection. */
const sitting = fc.record({
  phone: fc.nat(1),
  edits: fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(9), fc.nat(3)), {
    minLength: 1,
    maxLength: 4,
  }),
});

const contentsOfDevice = () => ({ disk: new Map(device.disk), keychain: new Map(device.keychain) });

afterEach(() => jest.restoreAllMocks());

it("brings two devices to the latest edit of each list, whatever they did offline", async () => {
  let time = Date.now();
  jest.spyOn(Date, "now").mockImplementation(() => time);

  const property = fc.asyncProperty(
    fc.array(sitting, { minLength: 3, maxLength: 6 }),
    async (all) => {
      await killApp();
      wipeDevice();
      const server = createStandIn();
      const first = await restartApp(server);
      for (const title of ["A", "B"]) await first.user.lists.create(title);
      await first.flush();
      const latest = new Map(first.mine.lists.map((list) => [list.id, list]));
      const phones = [contentsOfDevice(), contentsOfDevice()];

      async function onPhone(phone, work) {
        await killApp();
        Object.assign(device, phones[phone]);
        const app = await restartApp(server);
        const result = await work(app);
        await settle();
        await killApp();
        return result;
      }

      for (const { phone, edits } of all) {
        setOnline(server, false);
        await onPhone(phone, async (app) => {
          for (const [kind, listIndex, venueIndex] of edits) {
            time += MINUTE;
            const { lists } = app.mine;
            const list = lists[listIndex % lists.length];
            if (!list && kind !== "create") continue;
            const given = { title: `At ${time}`, venue: server.venues[venueIndex] };
            const made = await EDITS[kind](app, list, given);
            const id = kind === "create" ? made : list.id;
            const after = app.mine.lists.find((one) => one.id === id);
            if (!after) latest.delete(id);
            else if (Date.parse(after.updated_at) === time) latest.set(id, after);
          }
        });
      }

      setOnline(server, true);
      const sync = (phone) => onPhone(phone, (app) => app.user.refresh().then(() => shown(app)));
      await sync(0);
      const [second, again] = [await sync(1), await sync(0)];
      const expected = [...latest.values()].map((l) => [l.title, ...l.venues.map((v) => v.name)]);
      expect(again).toEqual(second);
      expect([...second].sort()).toEqual(expected.sort());
      expect(stored(server).sort()).toEqual(expected);
    }
  );
  await fc.assert(property, { seed: 7, numRuns: 20 });
});

describe("a list that another device has changed meanwhile", () => {
  async function withOldCopy() {
    let time = Date.now();
    jest.spyOn(Date, "now").mockImplementation(() => time);
    const server = createStandIn();
    const app = await restartApp(server);
    const id = await app.user.lists.create("Tour");
    await app.flush();
    const headers = { Authorization: `Bearer ${server.user.token}` };
    const elsewhere = (method, path, body) => {
      time += MINUTE;
      server.handle({ method, path, body: body(new Date(time).toISOString()), headers });
      time += MINUTE;
    };
    const editElsewhere = (edit) => elsewhere("PATCH", `/lists/${id}`, () => ({ edit }));
    const deleteElsewhere = () =>
      elsewhere("PUT", "/lists", (updated_at) => ({ lists: [{ id, updated_at, deleted: true }] }));
    return { server, app, id, editElsewhere, deleteElsewhere };
  }

  it.each(["delivered", "answer_lost"])(
    "keeps that work under an online edit (%s)",
    async (fate) => {
      const { server, app, id, editElsewhere } = await withOldCopy();
      editElsewhere({ type: "rename", title: "Renamed" });
      for (const venue of server.venues.slice(0, 2))
        editElsewhere({ type: "add", venue_id: venue.id });
      server.fate = ({ method }) => (method === "PATCH" ? fate : "delivered");
      await app.user.lists.add(id, server.venues[2]);
      await app.flush();
      setOnline(server, true);
      await app.flush();
      const all = [["Renamed", "Venue 1", "Venue 2", "Venue 3"]];
      expect([stored(server), shown(app), app.said]).toEqual([all, all, []]);
    }
  );

  it("stays deleted under an online edit, which says so and keeps its save", async () => {
    const { server, app, id, deleteElsewhere } = await withOldCopy();
    deleteElsewhere();
    await app.user.lists.add(id, server.venues[0]);
    await app.flush();
    expect([stored(server), shown(app), app.mine.saved]).toEqual([[], [], [server.venues[0]]]);
    expect(app.said).toEqual(["Your change to Tour was not recorded.\nThat no longer exists."]);
  });

  it("beats an earlier offline edit, and the device that lost says so", async () => {
    const { server, app, id, editElsewhere } = await withOldCopy();
    setOnline(server, false);
    await app.user.lists.rename(id, "Offline");
    await app.flush();
    editElsewhere({ type: "rename", title: "Later" });
    setOnline(server, true);
    await app.flush();
    expect([stored(server), shown(app)]).toEqual([[["Later"]], [["Later"]]]);
    expect(app.said).toEqual([expect.stringMatching(/^“Offline” was changed later on another/)]);
  });
});
