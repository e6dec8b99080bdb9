import { randomUUID } from "node:crypto";
import { MAX_CHECK_INS } from "@pulse/domain/rules/limits";
import { MAX_GUEST_HISTORY, MERGE_LIMITS } from "@pulse/domain/rules/merge";
import { DAY, isoTime, MINUTE } from "@pulse/domain/rules/time";
import { sql } from "kysely";
import { expect, test, vi } from "vitest";
import { chunked } from "../../src/infrastructure/collections";
import { insertRows } from "../../src/infrastructure/database/bulk";
import { FEW_ROWS } from "../../src/services/accounts/users";
import { IDENTITIES_PER_INSTALL } from "../../src/services/fraud/install-crowds";
import { startWorld, times } from "../support";
import {
  addList,
  EMAIL,
  everyTable,
  outcome,
  profileRow,
  startMailWorld,
  suggest,
} from "./support";

const ROWS = {
  actions: (n) => ({ action_id: `action ${n}`, kind: "vote", answer: "{}" }),
  address_marks: (n) => ({ address_hash: `address ${n}`, venue_key: 1 }),
  check_ins: () => {
    const position = { lat: 38, lng: 27, accuracy_m: 5, distance_m: 5 };
    return { id: randomUUID(), venue_key: 1, standing: 2, ...position };
  },
  fraud_flags: (n) => ({ id: randomUUID(), reason: "impossible_speed", occasion: `${n}` }),
  duel_offers: () => ({ id: randomUUID(), left_key: 1, right_key: 2, closed: 1, answered_at: 0 }),
};

async function twoSides() {
  const kit = await startMailWorld();
  const { world } = kit;
  const venues = await world.addVenues(2);
  const [account, guest] = [await world.linked({ email: EMAIL }), await world.visitor()];
  async function pileUp(person, table, count, row = ROWS[table]) {
    const own = {
      user_key: (await profileRow(world, person)).key,
      created_at: world.clock.now() - DAY,
    };
    const rows = Array.from({ length: count }, (_, n) => ({ ...row(n), ...own }));
    for (const chunk of chunked(rows, 1000))
      await world.db.write((tx) => insertRows(tx, table, chunk));
  }
  async function offerMerge(person = guest) {
    const { merge_token } = (await kit.prove(person)).body;
    return (through = person) => through.post("/auth/merge", { merge_token });
  }
  /** Gives the numbers of rows in a table that were left after each write. */
  function watchWrites(table) {
    const counts = [];
    const { write } = world.db;
    vi.spyOn(world.db, "write").mockImplementation(async (work) => {
      const result = await write(work);
      const { rows } = await sql.raw(`select count(*) as n from ${table}`).execute(world.db.read);
      counts.push(rows[0].n);
      return result;
    });
    return counts;
  }
  return { ...kit, venues, account, guest, pileUp, offerMerge, watchWrites };
}

test("a heavy user is deleted in short transactions, and wholly", async () => {
  const { world, account, guest, pileUp, watchWrites } = await twoSides();
  for (const table of Object.keys(ROWS)) await pileUp(guest, table, 2500);
  await pileUp(account, "actions", 3);
  const left = watchWrites("actions");
  expect(outcome(await guest.delete("/me"))).toBe("200 ok");
  expect([...new Set(left)]).toEqual([1503, 503, 3]);
  const { actions, address_marks, check_ins, duel_offers } = await everyTable(world);
  expect([actions.length, address_marks, check_ins, duel_offers]).toEqual([3, [], [], []]);
});

test("a heavy guest's action ids all reach the account, also when a retry runs beside", async () => {
  const { world, venues, account, guest, pileUp, offerMerge } = await twoSides();
  const vote = { action_id: randomUUID() };
  await guest.vote(venues[0], "like", vote);
  for (const table of ["actions", "address_marks"]) {
    await pileUp(guest, table, 3 * FEW_ROWS);
    await pileUp(account, table, FEW_ROWS);
  }
  const merge = await offerMerge();
  const elsewhere = (await startWorld({ beside: world })).as(guest.token);
  expect((await Promise.all([merge(), merge(elsewhere)])).map(outcome)).toEqual([
    "200 ok",
    "200 ok",
  ]);

  expect(await world.rows("actions")).toHaveLength(3 * FEW_ROWS + 1);
  expect(await world.rows("address_marks")).toHaveLength(3 * FEW_ROWS);
  await account.vote(venues[0], "like", vote);
  expect(await world.rows("allowances")).toMatchObject([{ swipes: 1 }]);
});

test("a heavy guest who has since been linked keeps their action ids", async () => {
  const { world, guest, prove, pileUp, offerMerge } = await twoSides();
  await pileUp(guest, "actions", 2 * FEW_ROWS);
  const merge = await offerMerge();
  await prove(guest, "other@example.com");
  const before = await everyTable(world);
  expect(outcome(await merge())).toBe("422 merge_expired");
  expect(await everyTable(world)).toEqual(before);
});

test("a vote that comes between a merge's rehearsal and its transaction is not lost", async () => {
  const { world, venues, account, guest, offerMerge } = await twoSides();
  for (const person of [account, guest]) await person.vote(venues[0], "like");
  const merge = await offerMerge();
  const { write } = world.db;
  vi.spyOn(world.db, "write").mockImplementationOnce(async (work) => {
    world.clock.advance(MINUTE);
    await account.vote(venues[0], "skip");
    return write(work);
  });
  await merge();
  expect((await account.export()).votes).toMatchObject([{ kind: "skip", weight: 1 }]);
});

test("a merge past the limit on history changes nothing, and a fresh guest still gets in", async () => {
  const { world, account, guest, pileUp, offerMerge } = await twoSides();
  await pileUp(account, "check_ins", MERGE_LIMITS.history - 100);
  await pileUp(guest, "duel_offers", 101);
  await pileUp(guest, "actions", 2 * FEW_ROWS);
  const merge = await offerMerge();
  const before = await everyTable(world);
  expect(outcome(await merge())).toBe("422 merge_limit");
  expect(await everyTable(world)).toEqual(before);

  const [fitting, fresh] = [await world.visitor(), await world.visitor()];
  await pileUp(fitting, "duel_offers", 100);
  await fresh.get("/duels/next", { city: "izmir" });
  for (const person of [fitting, fresh]) {
    expect(outcome(await (await offerMerge(person))())).toBe("200 ok");
  }
  const adding = await world.visitor();
  await pileUp(adding, "check_ins", 1);
  expect(outcome(await (await offerMerge(adding))())).toBe("422 merge_limit");
});

test.each([
  [MAX_GUEST_HISTORY, "200 ok"],
  [MAX_GUEST_HISTORY + 1, "422 merge_limit"],
])("a guest who brings %i check-ins gets %s", async (count, expected) => {
  const { guest, pileUp, offerMerge } = await twoSides();
  await pileUp(guest, "check_ins", count);
  expect(outcome(await (await offerMerge())())).toBe(expected);
});

test("unanswered offers never stop a merge, and the newest can still be answered", async () => {
  const { world, venues, guest, pileUp, offerMerge } = await twoSides();
  const [offer] = (await guest.get("/duels/next", { city: "izmir" })).body.offers;
  const withdrawn = () => ({ ...ROWS.duel_offers(), answered_at: null });
  await pileUp(guest, "duel_offers", 2 * MAX_GUEST_HISTORY, withdrawn);
  const merged = world.as((await (await offerMerge())()).body.token);
  expect(await world.rows("duel_offers")).toHaveLength(1);
  const answer = await merged.post("/duels", { offer_id: offer.id, winner_id: venues[0].id });
  expect(outcome(answer)).toBe("200 ok");
});

test("merging again and again cannot pile up lists", async () => {
  const { world, account, guest, offerMerge } = await twoSides();
  for (const person of [account, guest]) await times(100, (n) => addList(world, person, `${n}`));
  expect(outcome(await (await offerMerge())())).toBe("200 ok");

  const another = await world.visitor();
  const list = await addList(world, another, "One more");
  const merge = await offerMerge(another);
  expect(outcome(await merge())).toBe("422 merge_limit");
  world.clock.advance(MINUTE);
  const updated_at = isoTime(world.clock.now());
  await another.put("/lists", { lists: [{ ...list, deleted: true, updated_at }] });
  expect(outcome(await merge())).toBe("200 ok");
  expect((await account.get("/lists")).body.lists).toHaveLength(MERGE_LIMITS.lists);
});

test("check-ins end at their limit, after the spec's refusals, and all are exported", async () => {
  const { venues, guest, pileUp } = await twoSides();
  await pileUp(guest, "check_ins", MAX_CHECK_INS - 1);
  expect(outcome(await guest.checkIn(venues[0]))).toBe("200 ok");
  expect(outcome(await guest.checkIn(venues[0]))).toBe("422 too_soon");
  expect(outcome(await guest.checkIn(venues[1]))).toBe("422 check_in_limit");
  expect((await guest.export()).checkins).toHaveLength(MAX_CHECK_INS);
});

test("nor can it pile up suggestions", async () => {
  const { world, account, guest, offerMerge } = await twoSides();
  for (const { id, ...person } of [account, guest])
    await times(20, (n) => suggest(person, `${id} ${n}`));
  expect(outcome(await (await offerMerge())())).toBe("200 ok");
  const another = await world.visitor();
  await suggest(another, "One more");
  expect(outcome(await (await offerMerge(another))())).toBe("422 merge_limit");
});

test("a merge in the middle of a deletion does not wash out flags", async () => {
  const { world, account, guest, pileUp, offerMerge } = await twoSides();
  await pileUp(guest, "fraud_flags", FEW_ROWS + 1);
  const merge = await offerMerge();
  const { write } = world.db;
  vi.spyOn(world.db, "write").mockImplementationOnce((work) => write(work).then(() => merge()));
  expect(outcome(await guest.delete("/me"))).toBe("401 unauthorized");
  expect(await account.export()).toMatchObject({ flags: [{}], profile: { trust: 0 } });
});

test.each([
  ["its owner", [1502, 502, 2], (owner) => owner.delete("/me")],
  [
    "it",
    [1502, 502],
    (owner, list) => owner.put("/lists", { lists: [{ ...list, deleted: true }] }),
  ],
])("a crowd's reports on a list go in pieces when %s is deleted", async (_, counts, remove) => {
  const { world, account, guest, pileUp, watchWrites } = await twoSides();
  const [list, other] = [
    await addList(world, guest, "Rude"),
    await addList(world, account, "Kept"),
  ];
  const on =
    ({ id }) =>
    () => ({ id: randomUUID(), list_id: id, reason: "offensive", status: "open" });
  await pileUp(account, "reports", 2500, on(list));
  await pileUp(account, "reports", 2, on(other));
  const left = watchWrites("reports");
  expect(outcome(await remove(guest, list))).toBe("200 ok");
  expect([...new Set(left)]).toEqual(counts);
});

test("an install keeps only its newest identities", async () => {
  const world = await startWorld();
  const profiles = Array.from({ length: IDENTITIES_PER_INSTALL - 1 }, () => {
    return { user_id: randomUUID(), install_id: "phone", is_anonymous: 1, created_at: 0 };
  });
  await world.db.write((tx) => insertRows(tx, "profiles", profiles));
  const released = async () => {
    await world.visitor({ installId: "phone" });
    return (await world.rows("profiles"))
      .filter((row) => row.install_id === null)
      .map(({ key }) => key);
  };
  expect([await released(), await released()]).toEqual([[], [1]]);
});
