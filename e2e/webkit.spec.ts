// Safari's engine, through Debian's WebDriver for it: Playwright drives only its own build.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { expect, test } from "./support";

const isInstalled = !spawnSync("WebKitWebDriver", ["--help"]).error;
test.skip(!isInstalled && !process.env.CI, "Needs webkit2gtk-driver, xvfb and xauth");

async function startDriver() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  const driver = spawn("xvfb-run", ["-a", "WebKitWebDriver", `--port=${port}`], {
    detached: true,
    stdio: "ignore",
  });
  async function call(path, body) {
    const request = body && { method: "POST", body: JSON.stringify(body) };
    const { value } = await (await fetch(`http://127.0.0.1:${port}${path}`, request)).json();
    if (value?.error) throw new Error(`${path}: ${value.error}`);
    return value;
  }
  return { call, stop: () => process.kill(-driver.pid) };
}

test("a first visit, a vote and a Top 10 in WebKit", async ({ world }) => {
  const venue = await world.addVenue({ name: "İmbat" });
  await world.addVotes(venue, 4);
  const { call, stop } = await startDriver();
  try {
    await expect(() => call("/status")).toPass();
    const capabilities = { alwaysMatch: { timeouts: { implicit: 30_000 } } };
    const session = `/session/${(await call("/session", { capabilities })).sessionId}`;
    const find = async (value) => {
      const element = await call(`${session}/element`, { using: "css selector", value });
      return `${session}/element/${Object.values(element)[0]}`;
    };
    const click = async (selector) => call(`${await find(selector)}/click`, {});
    const textOf = async (selector) => call(`${await find(selector)}/text`);

    await call(`${session}/url`, { url: `${world.origin}/app/` });
    await click("[aria-label='İzmir']");
    expect(await textOf("[data-testid=top-card-name]")).toBe("İmbat");
    await click("[aria-label=Like]:not([disabled])");
    // This is the fifth vote, without which the venue has no rank.
    await expect
      .poll(() => world.db.read.selectFrom("votes").select("id").execute())
      .toHaveLength(5);
    await world.recompute();
    await click("[role=tab][aria-label='Top 10']");
    expect(await textOf("[data-testid=top10-row]")).toContain("İmbat");
  } finally {
    stop();
  }
});
