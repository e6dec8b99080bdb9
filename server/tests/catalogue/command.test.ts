import { expect, test } from "vitest";
import { runPulse, startPulse } from "../support/cli";
import { emptyCatalogue } from "./catalogue";
import { fileWith, plainCsv } from "./files";

const SMALL = plainCsv(
  "Vapur Kafe,,,,38.43,27.14",
  "Mola Pide,,,,38.44,27.14",
  "Müjgan,,,,38.45,27.14"
);
const manyCafes = (count) =>
  plainCsv(...Array.from({ length: count }, (_, at) => `Kafe ${at},izmir,,,38.43,27.14`));

test("--json prints the result alone, and a running server deals the new venues", async () => {
  const world = await emptyCatalogue();
  const visitor = await world.visitor();
  const deck = async () => (await visitor.get("/venues", { city: "izmir" })).body.venues;
  expect(await deck()).toEqual([]);

  const { status, stdout, stderr } = await runPulse(["import", SMALL, "--json"], world.env);
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    added: 2,
    updated: 0,
    unchanged: 0,
    skipped: [{ row: 4, name: "Müjgan", reason: expect.any(String) }],
  });
  expect(stderr).toContain("2 of 2");
  expect((await deck()).map(({ name }) => name).sort()).toEqual(["Mola Pide", "Vapur Kafe"]);
});

test("a dry run shows a table by category and the rows left out", async () => {
  const world = await emptyCatalogue();
  const { stdout } = await runPulse(["import", SMALL, "--dry-run"], world.env);
  expect(stdout).toMatch(/cafe +1 +0 +0\npide +1 +0 +0\ntotal +2 +0 +0\n/);
  expect(stdout).toContain('row 4 "Müjgan"');
  expect(await world.venues()).toEqual([]);
});

test("a refusal is one line on standard error", async () => {
  const world = await emptyCatalogue();
  const path = fileWith(Buffer.from("name,lat,lng\nK\xF6fte,38.43,27.14", "latin1"));
  expect(await runPulse(["import", path, "--json"], world.env)).toEqual({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(/^error: .*CSV UTF-8.*\n$/),
  });
});

test("a renamed venue keeps its id and votes, and a running server shows the new name", async () => {
  const world = await emptyCatalogue();
  await world.run(plainCsv("Vapur,izmir,cafe,,38.43,27.14,,v1"));
  const [venue] = await world.venues();
  await world.addVotes(venue, 5);

  await world.run(plainCsv("Yeni Vapur,izmir,cafe,,38.43,27.14,,v1"));
  await world.recompute();
  expect((await world.top10()).entries).toMatchObject([
    { distinct_voters: 5, venue: { id: venue.id, name: "Yeni Vapur" } },
  ]);
});

test("two imports at once add each venue once", async () => {
  const world = await emptyCatalogue();
  const args = ["import", manyCafes(5000), "--json"];
  const runs = await Promise.all([runPulse(args, world.env), runPulse(args, world.env)]);
  expect(runs.map(({ stdout }) => JSON.parse(stdout).added).sort()).toEqual([0, 5000]);
  expect(await world.venues()).toHaveLength(5000);
});

test("an import that was killed is finished by running it again", async () => {
  const world = await emptyCatalogue();
  const path = manyCafes(10_000);
  const { child, output, ended } = startPulse(["import", path], world.env);
  child.stderr.on("data", () => output.stderr.includes("written") && child.kill("SIGKILL"));
  await ended;

  expect((await world.run(path)).unchanged).toBeGreaterThan(0);
  expect(await world.venues()).toHaveLength(10_000);
});
