import { DOUBLE_CLICK_MS, DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "@pulse/domain/rules/taps";

export const button = (page, name) =>
  page.getByRole("button", { name: name === "Skip" ? "Skip: Not for me" : name, exact: true });
export const press = (page, name) => button(page, name).click();

const lastTaps = new WeakMap();
const paced = new WeakSet();

/**
 * The app takes two quick taps on one spot for a double tap, and Playwright is quicker than any
 * finger. From here on a locator's `click` and `tap` wait that out; `dblclick` stays as it is.
 */
export function paceTaps(page) {
  const locators = Object.getPrototypeOf(page.locator("html"));
  if (paced.has(locators)) return;
  paced.add(locators);
  for (const method of ["click", "tap"]) {
    const atOnce = locators[method];
    locators[method] = async function (options) {
      const last = lastTaps.get(this.page());
      await this.scrollIntoViewIfNeeded({ timeout: options?.timeout }).catch(() => {});
      const box = await this.boundingBox({ timeout: options?.timeout });
      if (last && (!box || !last.box || isNear(box, last.box))) await last.isOver;
      await atOnce.call(this, options);
      const wait = this.page().url().includes("/admin") ? DOUBLE_CLICK_MS : DOUBLE_TAP_MS;
      // The page's own timer, which comes after the app's however busy the machine is.
      const isOver = this.page()
        .evaluate((ms) => new Promise((done) => setTimeout(done, ms)), wait)
        .catch(() => {});
      lastTaps.set(this.page(), { box, isOver });
    };
  }
}

function isNear(a, b) {
  const apart = (start, size) => a[start] + a[size] / 2 - b[start] - b[size] / 2;
  return Math.hypot(apart("x", "width"), apart("y", "height")) <= 2 * DOUBLE_TAP_REACH;
}
