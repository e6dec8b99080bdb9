import { randomUUID } from "node:crypto";
import { isoTime, MINUTE } from "@pulse/domain/rules/time";
import { describe, expect, it } from "vitest";
import { items, refusal, startReview } from "./support";

const sharedList = (isRenamedWhole) => (world, owner, id) => {
  let share_token;
  const own = async () => (await owner.get("/lists")).body.lists[0];
  return {
    own,
    async word(title) {
      if (!isRenamedWhole && (await own()))
        return owner.patch(`/lists/${id}`, { edit: { type: "rename", title } });
      world.clock.advance(MINUTE);
      const updated_at = isoTime(world.clock.now());
      return owner.put("/lists", {
        lists: [{ id, title, position: 0, venue_ids: [], updated_at }],
      });
    },
    async makePublic() {
      const answer = await owner.post(`/lists/${id}/share`);
      share_token = answer.body.token ?? share_token;
      return answer;
    },
    makePrivate: () => owner.delete(`/lists/${id}/share`),
    path: () => `/shared/${share_token}`,
    subject: () => ({ share_token }),
  };
};

function curatorList(world, owner, id, venue) {
  const own = async () => (await owner.get("/me/curator-lists")).body.lists[0];
  async function write(change) {
    const { title, status = "draft" } = (await own()) ?? {};
    const list = { city: "izmir", venue_ids: [venue.id], title, status };
    return owner.put(`/curator-lists/${id}`, { ...list, ...change });
  }
  return {
    own,
    word: (title) => write({ title }),
    makePublic: () => write({ status: "published" }),
    makePrivate: () => write({ status: "draft" }),
    path: () => `/curator-lists/${id}`,
    subject: () => ({ curator_list_id: id }),
  };
}

describe.each([
  ["a shared list", sharedList(false)],
  ["a shared list that is sent whole", sharedList(true)],
  ["a curator list", curatorList],
])("%s", (_, kind) => {
  /** A public list with one report, and a reviewer whose page shows that. */
  async function startReported() {
    const { world, reviewer } = await startReview();
    const owner = await world.curator();
    const list = kind(world, owner, randomUUID(), await world.addVenue());
    await list.word("Rude words");
    await list.makePublic();
    const report = async () =>
      (await world.visitor()).post("/reports", { ...list.subject(), reason: "offensive" });
    const queue = () => items(reviewer, "/review/reports");
    await report();
    const [seen] = await queue();
    const takeDown = () => reviewer.post(`/review/reports/${seen.id}/take-down`);
    const publicTitle = async () => {
      const { body } = await world.nobody.get(list.path());
      return (body.list ?? body).title ?? null;
    };
    return { ...list, reviewer, owner, seen, report, queue, takeDown, publicTitle };
  }

  it("stays down, and says so to its owner, until its words change", async () => {
    const { seen, own, word, makePublic, takeDown, publicTitle, queue, report } =
      await startReported();
    expect(seen.list.title).toBe("Rude words");
    await takeDown();
    expect([await publicTitle(), await queue()]).toEqual([null, []]);
    expect(refusal(await report())).toEqual([404, "not_found"]);

    await word("RUDE  words!");
    expect(await own()).toMatchObject({ title: "RUDE  words!", taken_down: true });
    expect(refusal(await makePublic())).toEqual([409, "taken_down"]);

    await word("Kind words");
    await takeDown();
    await makePublic();
    expect([await publicTitle(), (await own()).taken_down]).toEqual(["Kind words", false]);
    await word("Rude words");
    expect(await publicTitle()).not.toBe("Rude words");
  });

  it("goes down from a page that was opened before it was public again, whose later reports stay", async () => {
    const { word, makePublic, takeDown, publicTitle, queue, report } = await startReported();
    await takeDown();
    await word("Ruder words");
    await makePublic();
    await report();
    await takeDown();
    expect(await publicTitle()).toBeNull();
    expect(await queue()).toMatchObject([{ reasons: [{ people: 1 }] }]);
    for (const title of ["Rude words", "Ruder words"]) {
      await word(title);
      expect(refusal(await makePublic())).toEqual([409, "taken_down"]);
    }
  });

  it("cannot dodge its take-down by being private for the moment", async () => {
    const { makePrivate, makePublic, takeDown } = await startReported();
    await makePrivate();
    await takeDown();
    expect(refusal(await makePublic())).toEqual([409, "taken_down"]);
  });

  it("is not public while its owner is blocked", async () => {
    const { reviewer, owner, makePublic, publicTitle } = await startReported();
    await reviewer.post("/review/blocks", { user_ids: [owner.id] });
    expect([await publicTitle(), refusal(await makePublic())]).toEqual([null, [403, "blocked"]]);
    await reviewer.delete(`/review/blocks/${owner.id}`);
    expect(await publicTitle()).toBe("Rude words");
  });
});
