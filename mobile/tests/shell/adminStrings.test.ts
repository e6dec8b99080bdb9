import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { STRINGS } from "@/admin/strings";
import { addStrings, i18n } from "@/i18n";

const FOLDER = join(__dirname, "../../admin");

it("has a string for every key that the admin names in full", () => {
  addStrings("admin", STRINGS);
  const keys = readdirSync(FOLDER, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap(
      (file) => readFileSync(join(FOLDER, file), "utf8").match(/(?<=")\w+\.[\w.]+(?=")/g) ?? []
    )
    .filter((key) => /^(admin|common|account)\./.test(key));
  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});
