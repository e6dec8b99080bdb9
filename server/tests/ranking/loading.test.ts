import { afterEach, expect, test, vi } from "vitest";
import { watchGuide } from "../../src/jobs/watch-guide";
import { runUpkeep } from "../../src/jobs/upkeep";
import { startWorld } from "../support";

afterEach(() => vi.restoreAllMocks());

/** A server with too many venues to wait for, whose ranking another has just replaced. */
async function outdatedServer() {
  const server = await startWorld();
  const venues = await server.addVenues(5001);
  const command = await startWorld({ beside: server });
  await command.addVotes(venues.at(-1), 5);
  let now = performance.now();
  vi.spyOn(performance, "now").mockImplementation(() => now);
  await server.top10();
  await runUpkeep(command.ctx);
  return { server, command, venues, wait: (ms) => void (now += ms) };
}

test("a large ranking loads behind a request that comes at once, and is then served whole", async () => {
  const { server } = await outdatedServer();
  expect((await server.top10()).entries).toEqual([]);
  await server.ctx.guide.loaded();
  expect((await server.top10()).entries).toMatchObject([{ rank: 1, score: 5 }]);
});

test("the first request after two quiet seconds gets the new ranking", async () => {
  const { server, wait } = await outdatedServer();
  wait(2000);
  expect((await server.top10()).entries).toHaveLength(1);
});

test("so does one that finds an earlier ranking still loading", async () => {
  const { server, command, venues, wait } = await outdatedServer();
  const { snapshot } = server.db;
  let finishLoading;
  const isFinished = new Promise((resolve) => (finishLoading = resolve));
  const hasRead = new Promise((resolve) => {
    vi.spyOn(server.db, "snapshot").mockImplementationOnce(async (work) => {
      const scores = await snapshot.call(server.db, work);
      resolve();
      await isFinished;
      return scores;
    });
  });
  await server.top10();
  await hasRead;
  await command.addVotes(venues[0], 5);
  await runUpkeep(command.ctx);
  wait(2000);
  const answer = server.top10();
  setTimeout(finishLoading, 50);
  expect((await answer).entries).toHaveLength(2);
});

test("a watching server has loaded the ranking before anyone asks", async () => {
  const { server } = await outdatedServer();
  const stopping = new AbortController();
  const watching = watchGuide(server.ctx, stopping.signal);
  stopping.abort();
  await watching;
  await server.ctx.guide.loaded();
  expect((await server.top10()).entries).toHaveLength(1);
});
