import { cutOffApi, expect, launch, openTab, test } from "./support";
import { button } from "./support/controls";

const nameField = (page) => page.getByRole("textbox", { name: "Venue name" });
const send = (page) => button(page, "Send suggestion").click();
const choose = (page, group, name) =>
  button(page.getByRole("group", { name: group }), name).click();

test("acceptance 11: Duplicate suggestion", { tag: "@smoke" }, async ({ page, world }) => {
  const venue = await world.addVenue({ name: "Kordon Meze", category: "meyhane" });
  await launch(page, world);
  await openTab(page, "Profile");
  await page.getByRole("button", { name: /^Suggest a venue/ }).click();
  await nameField(page).fill("The Kordon Restaurant");
  await expect(page.getByTestId("venue-row")).toContainText("Kordon Meze");
  await nameField(page).fill("kordon meze");
  await choose(page, "Category", "Meyhane");
  await send(page);
  await expect(page.getByText("Already listed", { exact: true })).toBeVisible();
  expect(await world.rows("suggestions")).toEqual([]);

  await page.getByRole("button", { name: /Open the venue/ }).click();
  await expect(page).toHaveURL(new RegExp(`/venue/${venue.id}$`));
  await expect(page.getByRole("heading", { name: "Kordon Meze" })).toBeVisible();
});

test("a search becomes a suggestion, which outlives a lost connection and shows in Profile", async ({
  page,
  world,
}) => {
  await launch(page, world);
  await button(page, "Search").click();
  await page.getByRole("searchbox").fill(" Boyozcu Ali ");
  await button(page, "Suggest “Boyozcu Ali”").click();
  await expect(nameField(page)).toHaveValue("Boyozcu Ali");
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
  await button(page, "Back").click();
  await openTab(page, "Profile");
  for (const words of ["Boyozcu <b>Ali</b>", "Breakfast · Ankara", "Pending"]) {
    await expect(page.getByText(words, { exact: true })).toBeVisible();
  }
});
