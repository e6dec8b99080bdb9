import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .map((folder) => join(folder, "chromium"))
  .find((file) => existsSync(file));

/** Launch options: the browser at CHROMIUM_PATH, else `chromium` on the PATH, else Playwright's own. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ["--disable-gpu", "--disable-quic"],
};
