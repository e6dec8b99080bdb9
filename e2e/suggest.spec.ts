import { cutOffApi, expect, launch, openTab, test } from "./support";
import { button } from "./support/controls";

const nameField = (page) => page.getByRole("textbox", { name: "Venue name" });
const send = (page) => button(page, "Send suggestion").click();
const choose = (page, group, name) =>
  button(page.getByRole("group", { name: group }), name).click();

async function openForm(page, world) {
  await launch(page, world);
  await openTab(page, "Profile");
  await page.getByRole("button", { name: /^Suggest a venue/ }).click();
}

test("acceptance 11: Duplicate suggestion", { tag: "@smoke" }, async ({ page, world }) => {
  const venue = await world.addVenue({ name: "Kordon Meze", category: "meyhane" });
  await openForm(page, world);
  await nameField(page).fill("kordon meze");
  await choose(page, "Category", "Meyhane");
  await send(page);
  await expect(page.getByText("Already listed", { exact: true })).toBeVisible();
  expect(await world.rows("suggestions")).toEqual([]);

  await page.getByRole("button", { name: /Open the venue/ }).click();
  await expect(page).toHaveURL(new RegExp(`/venue/${venue.id}$`));
  await expect(page.getByRole("heading", { name: "Kordon Meze" })).toBeVisible();
});

test("a suggestion is checked, outlives a lost connection and is followed in Profile", async ({
  page,
  world,
}) => {
  await openForm(page, world);
  await nameField(page).fill("B");
  await send(page);
  await expect(page.getByText("Enter a name of 2 to 80 characters")).toBeVisible();
  await expect(page.getByText("Pick a category.")).toBeVisible();

  await nameField(page).fill("Boyozcu <b>Ali</b>");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await choose(page, "City", "Ankara");
  await choose(page, "Category", "Breakfast");
  const reconnect = await cutOffApi(page);
  await send(page);
  await expect(page.getByRole("alert")).toContainText("Pulse can't be reached");
  await reconnect();
  await send(page);
  await expect(page.getByText("Thanks, the team will review it.")).toBeVisible();

  await button(page, "Done").click();
  for (const words of ["Boyozcu <b>Ali</b>", "Breakfast · Ankara", "Pending"]) {
    await expect(page.getByText(words, { exact: true })).toBeVisible();
  }
});
