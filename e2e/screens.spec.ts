import { expect, launch, openTab, test } from "./support";
import { seriousViolations } from "./support/accessibility";
import { button } from "./support/controls";
import { topName } from "./support/deck";
import { tour } from "./support/tour";

/** Text that crosses the screen's edge, other than in a row that scrolls sideways. */
function overflowingText() {
  const isHeld = (box) =>
    box && (getComputedStyle(box).overflowX === "auto" || isHeld(box.parentElement));
  return [...document.querySelectorAll("[dir=auto], input, textarea")]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (left < 0 || right > innerWidth + 0.5) && !isHeld(text);
    })
    .map((text) => text.textContent);
}

for (const [width, height, colorScheme, locale] of [
  [320, 568, "dark", "tr-TR"],
  [390, 844, "light", "en-GB"],
]) {
  test.describe(`${width} px, ${colorScheme}, ${locale}`, () => {
    test.use({ viewport: { width, height }, colorScheme, locale, reducedMotion: "reduce" });

    test("every screen holds the longest names, and passes axe", async ({ page, world }) => {
      test.slow();
      page.setDefaultTimeout(20_000);
      const errors = [];
      page.on("pageerror", (error) => errors.push(error.message));
      page.on("console", (line) => line.type() === "error" && errors.push(line.text()));
      await tour(page, world, async (screen) => {
        expect.soft(await seriousViolations(page), screen).toEqual([]);
        expect.soft(await page.evaluate(overflowingText), screen).toEqual([]);
      });
      expect(errors).toEqual([]);
    });
  });
}

test("each main control's name is its own, after visiting every tab", async ({ page, world }) => {
  await world.addVenues(3);
  await launch(page, world);
  for (const tab of ["Top 10", "Curators", "Saved", "Profile", "Discover"]) {
    await openTab(page, tab);
  }
  await expect(topName(page)).toHaveCount(1);
  for (const name of ["Like", "Skip", "Save", "Undo"]) {
    await expect(page.getByRole("button", { name })).toHaveCount(1);
  }
});

test("a change of scheme during a navigation reaches the screens already open", async ({
  page,
  world,
}) => {
  await world.addVenues(3);
  await launch(page, world);
  await expect(topName(page)).toHaveCSS("color", "rgb(17, 18, 20)");
  await Promise.all([page.emulateMedia({ colorScheme: "dark" }), button(page, "Search").click()]);
  await button(page, "Back").click();
  await expect(topName(page)).toHaveCSS("color", "rgb(255, 255, 255)");
});
