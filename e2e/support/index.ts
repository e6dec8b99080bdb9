import { resolve } from "node:path";
import { test as base, expect } from "@playwright/test";
import { createWorld, testClock } from "../../server/tests/support/world";
import { paceTaps } from "./controls";

export { expect };

const webDir = resolve(process.env.PULSE_WEB_DIR ?? "dist/web");

/** Each test gets the real server on an empty database of its own, serving the built web app. */
export const test = base.extend({
  /** More settings for the server. A spec may override this fixture, to start a mail server say. */
  serverEnv: [{}, { option: true }],
  world: async ({ serverEnv }, provide) => {
    const world = await createWorld({
      env: serverEnv,
      webDir,
      clock: testClock({ running: true }),
    });
    await provide(Object.assign(world, { origin: await world.listen() }));
    await world.close();
  },
  page: ({ page }, provide) => (paceTaps(page), provide(page)),
  baseURL: ({ world }, provide) => provide(world.origin),
});

/** First launch: picks a city, and gives an API client for the identity that the app made. */
export async function launch(page, world, city = "İzmir") {
  const signed = page.waitForRequest((request) => Boolean(request.headers().authorization));
  await page.goto("/app/");
  await page.getByRole("button", { name: city, exact: true }).click();
  return world.as((await signed).headers().authorization.replace("Bearer ", ""));
}

export function openTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

/** Cuts the page off from the API while its own files still load, as a phone's do. */
export async function cutOffApi(page) {
  const isApi = (url) => !url.pathname.startsWith("/app");
  await page.route(isApi, (route) => route.abort("internetdisconnected"));
  return async function reconnect() {
    await page.unroute(isApi);
    await page.evaluate(() => {
      window.dispatchEvent(new Event("offline"));
      window.dispatchEvent(new Event("online"));
    });
  };
}
