import { sql } from "kysely";
import { expect, test } from "vitest";
import { selectTuples } from "../../src/infrastructure/database/bulk";
import { startWorld } from "../support";

test("tuples hold exactly what ordinary rows do: times, decimals, text and nulls", async () => {
  const world = await startWorld();
  const select = (columns) => selectTuples(world.db.read, "profiles", columns, sql`key > ${0}`);
  expect(await select(["key"])).toEqual([]);

  for (const trust of [1, 0.28, 0.000001, 123_456.654321]) await world.linked({ trust });
  await world.linked({ display_name: '["Çiya", 1]\\' });
  const columns = ["key", "created_at", "trust", "display_name"];
  const rows = (await world.rows("profiles")).map((row) => columns.map((column) => row[column]));
  expect((await select(columns)).sort()).toEqual(rows.sort());
});
