import { deepStrictEqual } from "node:assert";
import { randomUUID } from "node:crypto";
import { buildApp } from "../../src/http/app";
import { inChunks } from "../../src/infrastructure/collections";
import { openDatabase } from "../../src/infrastructure/database/open";
import { createLog } from "../../src/infrastructure/log";
import { readSettings } from "../../src/infrastructure/settings";
import { runUpkeep } from "../../src/jobs/upkeep";
import { changeCatalogue } from "../../src/services/guide/catalogue-changes";
import { createContext } from "../../src/services/context";
import { openSession } from "../../src/services/accounts/sessions";
import { createUser } from "../../src/services/accounts/users";
import { clientOf } from "./client";
import { migratedDatabase } from "./databases";

/** Noon in Istanbul. */
export const START = Date.parse("2027-03-01T09:00:00Z");

/** Stands still at `START`, or with `running` follows the real time. Either can be moved. */
export function testClock({ running = false } = {}) {
  let offset = 0;
  const now = () => (running ? Date.now() : START) + offset;
  return {
    now,
    advance: (ms) => void (offset += ms),
    set: (time) => void (offset += time - now()),
  };
}

/** Any answer that differs from its schema, by an extra field too, becomes a 500. */
function checkAnswers(app) {
  app.addHook("onSend", async (request, reply, payload) => {
    const schema = request.routeOptions.schema?.response?.[reply.statusCode];
    const isPlainJson =
      reply.getHeader("content-type")?.includes("json") && !reply.hasHeader("content-encoding");
    if (schema?.parse && isPlainJson) {
      deepStrictEqual(JSON.parse(payload), schema.parse(JSON.parse(payload)));
    }
    return payload;
  });
}

/**
 * The real server on an empty database. `env` adds settings; `beside` names another world whose
 * database and clock this one shares, as a second server would.
 */
export async function createWorld({ env = {}, beside, clock, webDir, isSample = false } = {}) {
  const database = beside ? { env: beside.env, remove() {} } : await migratedDatabase();
  clock ??= beside?.clock ?? testClock();
  const settings = readSettings({
    ...database.env,
    ANSWER_SECONDS: "100",
    ...env,
    LOG_LEVEL: "debug",
  });
  const logs = [];
  const log = createLog(settings.LOG_LEVEL, { write: (line) => logs.push(line) });
  const db = await openDatabase(settings, isSample);
  if (!beside) {
    const own = { database_id: randomUUID(), secret: randomUUID() };
    await db.write((tx) => tx.updateTable("meta").set(own).execute());
  }
  const ctx = await createContext({ db, clock, settings, log, isSample });
  const app = await buildApp(ctx, webDir);
  checkAnswers(app);
  await app.ready();
  let venuesMade = 0;

  const world = {
    env: database.env,
    app,
    ctx,
    db,
    clock,
    logs,
    nobody: clientOf(app),
    as: (token, options) => clientOf(app, { token, ...options }),

    /** A new anonymous identity, made through the API. */
    async visitor({ installId = randomUUID(), from } = {}) {
      const { body } = await world.nobody.post(
        "/auth/anonymous",
        { install_id: installId },
        { from }
      );
      return { ...world.as(body.token, { from }), id: body.profile.user_id };
    },

    /** A linked account, written straight to the database. `fields` are columns of `profiles`. */
    async linked({ email = `${randomUUID()}@example.com`, ...fields } = {}) {
      const now = clock.now();
      const account = { is_anonymous: 0, email, mailbox: email, email_linked_at: now };
      const { token, profile } = await db.write(async (tx) =>
        openSession(tx, await createUser(tx, { ...account, created_at: now, ...fields }), now)
      );
      return { ...world.as(token), id: profile.user_id, email };
    },
    reviewer: (fields) => world.linked({ role: "reviewer", ...fields }),
    curator: (fields) => world.linked({ role: "curator", display_name: "Curator", ...fields }),

    /** Takes a count or a list of partial venues, and what they share. İzmir's cafés by default. */
    async addVenues(wanted, shared = {}) {
      const { catalogue } = await ctx.guide.current();
      const partials = Array.isArray(wanted) ? wanted : Array.from({ length: wanted }, () => ({}));
      const rows = partials.map((partial) => {
        const {
          city = "izmir",
          category = "cafe",
          photo_urls = [],
          ...rest
        } = { ...shared, ...partial };
        const { key, center_lat, center_lng } = catalogue.city(city);
        return {
          id: randomUUID(),
          city_key: key,
          category_key: catalogue.category(category).key,
          name: `Venue ${++venuesMade}`,
          district: "Konak",
          lat: center_lat,
          lng: center_lng,
          photo_urls: JSON.stringify(photo_urls),
          status: "active",
          from_osm: 0,
          created_at: clock.now(),
          ...rest,
        };
      });
      await changeCatalogue(db, async (tx, revision) => {
        for (const chunk of inChunks(rows, 500)) {
          await tx
            .insertInto("venues")
            .values(chunk.map((row) => ({ ...row, revision })))
            .execute();
        }
      });
      const guide = await ctx.guide.current();
      return rows.map((row) => guide.present(guide.catalogue.findVenue(row.id)));
    },
    addVenue: async (partial = {}) => (await world.addVenues([partial]))[0],
    changeVenue: (venue, columns) =>
      changeCatalogue(db, (tx, revision) =>
        tx
          .updateTable("venues")
          .set({ ...columns, revision })
          .where("id", "=", venue.id)
          .execute()
      ),

    /** Has `count` new linked users vote on a venue. */
    async addVotes(venue, count, kind = "like") {
      const people = await Promise.all(Array.from({ length: count }, () => world.linked()));
      await Promise.all(people.map((person) => person.vote(venue, kind)));
      return people;
    },
    async recompute() {
      await runUpkeep(ctx);
      await ctx.guide.settled();
    },
    top10: async (view = "all_time", { city = "izmir", category = "cafe" } = {}) =>
      (await world.nobody.get("/top10", { city, category, view })).body,
    rows: (table) => db.read.selectFrom(table).selectAll().execute(),

    /** Opens a port on loopback and gives its origin. */
    listen: () => app.listen({ host: "127.0.0.1", port: 0 }),
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await db.close();
      await database.remove();
    },
  };
  return world;
}
