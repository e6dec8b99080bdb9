import { expect, launch, test } from "./support";
import { seriousViolations } from "./support/accessibility";
import { button } from "./support/controls";
import { dealWith, topName, votesOf } from "./support/deck";

test.use({ viewport: { width: 360, height: 640 }, reducedMotion: "reduce" });

/** What a keyboard leaves of that screen. */
const ABOVE_KEYBOARD = 340;

test("both questions are answered by keys, and three results show above a keyboard", async ({
  page,
  world,
}) => {
  await world.addVenues(100);
  await world.addVenues(10, { district: "Buca" });
  const favourites = await world.addVenues(
    ["kebab", "meyhane", "dessert"].map((category) => ({ name: `Çınar ${category}`, category })),
    { address: "Şehit Nevres Bulvarı Gazi Kadınlar Sokağı 142" }
  );
  const user = await launch(page, world);
  const pass = async (count) => {
    while (count--) await dealWith(page, () => page.keyboard.press("ArrowDown"));
  };
  const keys = async (...names) => {
    for (const name of names) await page.keyboard.press(name);
  };

  await pass(2);
  await expect(page.getByTestId("area-card")).toBeFocused();
  expect(await seriousViolations(page)).toEqual([]);
  await keys("Tab", "Tab", "Tab", "Space", "Tab", "Enter");
  await expect(page.getByTestId("top-card")).toContainText("Buca");

  await pass(3);
  await expect(page.getByTestId("vote-row").first()).toContainText("Buca");
  expect(await seriousViolations(page)).toEqual([]);
  await keys("Tab");
  await page.keyboard.type("cinarr");
  await keys("Backspace");
  await page.setViewportSize({ width: 360, height: ABOVE_KEYBOARD });
  const results = page.getByTestId("vote-row").filter({ hasText: "Çınar" });
  await expect(results.nth(2)).toBeInViewport({ ratio: 1 });

  await button(page, "Like: Çınar kebab").press("Enter");
  await expect(page.getByRole("searchbox")).toBeFocused();
  await expect(page.getByRole("searchbox")).toHaveValue("");
  await expect.poll(() => votesOf(user, favourites)).toEqual({ "Çınar kebab": "like" });
  await page.setViewportSize({ width: 360, height: 640 });
  await button(page, "Done").click();
  await expect(topName(page)).toBeVisible();
  expect((await user.export()).passes).toHaveLength(5);
});
