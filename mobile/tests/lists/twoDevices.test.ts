import { MINUTE } from "@pulse/domain/rules/time";
import fc from "fast-check";
import { device, wipeDevice } from "../support/device";
import { restartApp, settle } from "../support/restart";
import { createStandIn } from "../support/standIn";
import { setOnline, shown, stored } from "./support";

const EDITS = {
  create: (app, _, { title }) => app.createList(title),
  rename: (app, { id }, { title }) => app.renameList(id, title),
  add: (app, { id }, { venue }) => app.addToList(id, venue),
  remove: (app, { id }, { venue }) => app.removeFromList(id, venue),
  reverse: (app, { id, venues }) => app.reorderList(id, venues.map((v) => v.id).reverse()),
  delete: (app, { id }) => app.deleteList(id),
};

/** One device is opened, makes some edits and is killed, with a connection that may fail. */
const sitting = fc.record({
  phone: fc.nat(1),
  fate: fc.constantFrom("lost", "lost", "answer_lost", "delivered"),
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
      wipeDevice();
      const server = createStandIn();
      const first = await restartApp(server);
      for (const title of ["A", "B"]) await first.createList(title);
      await first.syncNow();
      const latest = new Map(first.useLists.getState().lists.map((list) => [list.id, list]));
      const phones = [contentsOfDevice(), contentsOfDevice()];

      async function onPhone(phone, work) {
        Object.assign(device, phones[phone]);
        const app = await restartApp(server);
        const result = await work(app);
        await settle();
        app.kill();
        return result;
      }

      for (const { phone, fate, edits } of all) {
        server.fate = () => fate;
        await onPhone(phone, async (app) => {
          for (const [kind, listIndex, venueIndex] of edits) {
            time += MINUTE;
            const { lists } = app.useLists.getState();
            const list = lists[listIndex % lists.length];
            if (!list && kind !== "create") continue;
            const given = { title: `At ${time}`, venue: server.venues[venueIndex] };
            const id = (await EDITS[kind](app, list, given)) ?? list.id;
            const after = app.useLists.getState().lists.find((one) => one.id === id);
            if (!after) latest.delete(id);
            else if (after.updatedAt === time) latest.set(id, after);
          }
        });
      }

      setOnline(server, true);
      const sync = (phone) => onPhone(phone, (app) => app.refreshLists().then(() => shown(app)));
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
