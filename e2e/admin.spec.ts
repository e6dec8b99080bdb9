import { HOUR } from "@pulse/domain/rules/time";
import sharp from "sharp";
import { cutOffApi, expect, launch, openTab } from "./support";
import { seriousViolations } from "./support/accessibility";
import { proveAddress, test } from "./support/account";
import {
  confirm,
  DESKTOP,
  dialog,
  fillForm,
  openPage,
  REVIEWER,
  row,
  save,
  seedReviewWork,
  signInToAdmin,
} from "./support/admin";
import { button } from "./support/controls";

test.use({ viewport: DESKTOP });

test(
  "a suggestion goes from the phone, through approval and a photo, to a card in the deck",
  { tag: "@smoke" },
  async ({ page: phone, context, world, mail }) => {
    const person = await launch(phone, world);
    await openTab(phone, "Profile");
    await phone.getByRole("button", { name: /^Suggest a venue/ }).click();
    await phone.getByRole("textbox", { name: "Venue name" }).fill("kordon meze");
    await button(phone.getByRole("group", { name: "Category" }), "Meyhane").click();
    await button(phone, "Send suggestion").click();
    await expect(phone.getByText("Thanks, the team will review it.")).toBeVisible();

    // The same browser, so the admin's sign-in must leave the app's identity alone.
    const admin = await context.newPage();
    await signInToAdmin(admin, world, mail);
    await button(row(admin, "kordon meze"), "Approve").click();
    await button(dialog(admin), "Approve").click();
    await expect(admin.getByText("Enter degrees")).toHaveCount(2);
    await fillForm(admin, { District: "Konak", Latitude: "27,1287", Longitude: "38,4189" });
    await button(dialog(admin), "Approve").click();
    await expect(admin.getByText("These coordinates are outside the city")).toBeVisible();
    const corrected = { Name: "Kordon Meze", Latitude: "38,4189", Longitude: "27.1287" };
    await save(admin, corrected, "Approve");

    await openPage(admin, "Venues");
    await admin.getByLabel("City").selectOption("izmir");
    await button(admin, "Photos (0)").click();
    const create = { width: 2000, height: 1500, channels: 3, background: "teal" };
    const picture = await sharp({ create }).jpeg().toBuffer();
    const chooser = admin.waitForEvent("filechooser");
    await button(admin, "Upload photos").click();
    const files = [picture, Buffer.from("not a picture"), picture];
    await (
      await chooser
    ).setFiles(files.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: "image/jpeg", buffer })));
    await expect(admin.getByText("1.jpg: That file is not a whole JPEG")).toBeVisible();
    await expect(button(admin, "Photos (2)")).toBeVisible();

    await phone.goto("/app/");
    await expect(phone.getByTestId("top-card-name")).toHaveText("Kordon Meze");
    await expect(phone.getByTestId("venue-photo").locator("img")).toHaveJSProperty(
      "naturalWidth",
      1280
    );
    await button(phone, "Like").click();
    await expect.poll(async () => (await person.me()).points).toBe(26);
  }
);

test("only a reviewer gets in, and a form outlives the end of a sign-in", async ({
  page,
  world,
  mail,
}) => {
  const { email } = await world.curator();
  await page.goto("/app/admin");
  await proveAddress(page, mail, email);
  await expect(page.getByText(`${email} is not a reviewer.`)).toBeVisible();

  await signInToAdmin(page, world, mail);
  await openPage(page, "Cities");
  await page.reload();
  await button(page, "Add city").click();
  await fillForm(page, {
    Slug: "Bursa!",
    Name: "Bursa",
    "Latitude of the centre": "40.19",
    "Longitude of the centre": "29.06",
  });
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();

  world.clock.advance(12 * HOUR + 1);
  await button(page, "Save").click();
  await proveAddress(page, mail, REVIEWER);
  await button(page, "Save").click();
  await expect(page.getByLabel("Slug")).toHaveAttribute("aria-invalid", "true");
  await save(page, { Slug: "bursa" });
  await confirm(page, row(page, "Bursa"), "Make live");
  await expect(row(page, "Bursa").getByText("Live", { exact: true })).toBeVisible();

  await button(page, "Sign out").click();
  await expect(button(page, "Send code")).toBeVisible();
  await expect.poll(async () => (await world.rows("sessions")).length).toBe(1);
});

test("a reviewer pages, edits, hides and moves venues, and manages categories", async ({
  page,
  world,
  mail,
}) => {
  await world.addVenues(21, { city: "istanbul" });
  await signInToAdmin(page, world, mail);
  const slugs = async () =>
    (await world.nobody.get("/categories")).body.categories.map(({ slug }) => slug);

  await openPage(page, "Categories");
  await button(page, "Add category").click();
  await save(page, {
    Slug: "ramen",
    "Turkish name": "Ramen",
    "English name": "Noodles",
    "Identifying words": "ramen, udon",
  });
  await button(row(page, "Noodles"), "Move up").click();
  await expect.poll(async () => (await slugs()).at(-2)).toBe("ramen");

  await openPage(page, "Venues");
  await button(row(page, "Venue 1"), "Select").click();
  await button(page, "Next").click();
  await button(row(page, "Venue 9"), "Select").click();
  await button(page, "Move selected").click();
  await save(page, { Category: "Noodles" }, "Move selected");
  await button(row(page, "Venue 9"), "Edit").click();
  await save(page, { Name: "Ramenci" });
  await button(page, "Previous").click();
  await confirm(page, row(page, "Ramenci"), "Hide");
  await expect(row(page, "Ramenci")).toContainText(/Hidden.*Noodles/);
  await page.getByRole("searchbox", { name: "Search" }).fill("nowhere");
  await expect(page.getByText("No venue matches.")).toBeVisible();

  await openPage(page, "Categories");
  await button(row(page, "Noodles"), "Retire").click();
  await save(page, { "Move its venues to": "Pide" }, "Retire");
  await expect(row(page, "Pide")).toContainText("2 venues");
  await button(row(page, "Noodles"), "Bring back").click();
  await expect.poll(async () => (await slugs()).at(-1)).toBe("ramen");
});

test("a reviewer handles fraud and curators, and the log tells of it", async ({
  page,
  world,
  mail,
}) => {
  const { traveller } = await seedReviewWork(world);
  await signInToAdmin(page, world, mail);
  await confirm(page, row(page, "<b>Meze</b>"), "Reject");

  await openPage(page, "Overview");
  await page.getByLabel("City").selectOption("izmir");
  await expect(row(page, "People who voted")).toContainText("21");
  await row(page, "Waiting for a reviewer").getByText("Fraud flags").click();
  await expect(page.getByRole("main")).toContainText(/Kordon Kahvecisi .* → Kale Pide .*: \d+ km/);
  await button(page, "Dismiss").click();
  await expect.poll(async () => (await traveller.export()).profile.trust).toBe(1);

  await openPage(page, "Held signals");
  await confirm(page, page, "Release all");
  await expect(page.getByText("No signal is waiting")).toBeVisible();

  await openPage(page, "Watch list");
  await button(page, "Identities").click();
  await page.getByRole("checkbox", { name: traveller.id.slice(0, 8) }).click();
  await confirm(page, page, "Block 21");
  await expect(row(page, "Kordon Kahvecisi")).toContainText("21 blocked");

  await openPage(page, "Curators");
  await button(page, "Add curator").click();
  await save(page, { "E-mail address": traveller.email, "Display name": "Gezgin" });
  await confirm(page, row(page, "Gezgin"), "Revoke");
  await expect(row(page, "Gezgin")).toHaveCount(0);

  await openPage(page, "Blocked");
  await button(page, "Lift 21 blocks").click();
  await expect(page.getByText("Left this list")).toBeVisible();

  const reconnect = await cutOffApi(page);
  await openPage(page, "Activity log");
  await expect(page.getByText("This could not be loaded")).toBeVisible();
  await reconnect();
  await button(page, "Retry").first().click();
  await expect(row(page, "Curator role revoked")).toContainText("Gezgin");
  await expect(row(page, "Block lifted")).toContainText("21 identities");
});

for (const [colorScheme, viewport] of [
  ["light", DESKTOP],
  ["dark", { width: 360, height: 720 }],
]) {
  test(`every page is accessible, ${colorScheme} at ${viewport.width} px`, async ({
    page,
    world,
    mail,
  }) => {
    await seedReviewWork(world);
    await world.addVenue({ city: "istanbul" });
    await page.emulateMedia({ colorScheme });
    await signInToAdmin(page, world, mail);
    const links = await page.getByRole("link").evaluateAll((all) => all.map(({ href }) => href));
    expect(links).toHaveLength(12);
    await page.setViewportSize(viewport);

    for (const link of links) {
      await page.goto(link);
      await expect(page.getByRole("main").getByRole("group").first()).toBeVisible();
      expect(await seriousViolations(page), link).toEqual([]);
      const overflow = (main) => main.scrollWidth - main.clientWidth;
      expect(await page.getByRole("main").evaluate(overflow), link).toBe(0);
    }
    await page.goto(links[1]);
    await button(page, "Approve").click();
    await button(dialog(page), "Approve").click();
    expect(await seriousViolations(page)).toEqual([]);
  });
}
