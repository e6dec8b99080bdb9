import { expect, launch } from "./support";
import { test } from "./support/account";
import {
  confirm,
  DESKTOP,
  dialog,
  fillForm,
  openPage,
  row,
  save,
  signInToAdmin,
} from "./support/admin";
import { button } from "./support/controls";
import { topName } from "./support/deck";

test.use({ viewport: DESKTOP });

const PHONE = { width: 390, height: 844 };

const search = (page, text) => page.getByRole("searchbox", { name: "Search" }).fill(text);

test("all 137 branches of a chain are hidden in one action", async ({ page, world, mail }) => {
  const branches = Array.from({ length: 137 }, (_, n) => ({
    name: n < 2 ? "Zincir Kahve Rezerv" : "Zincir Kahve",
    district: n % 2 ? "Kadıköy" : "Şişli",
    address: `Gül Sokak ${n}`,
  }));
  await world.addVenues([...branches, { name: "Zencir Kahve" }], { city: "istanbul" });
  await signInToAdmin(page, world, mail);
  await openPage(page, "Venues");
  await search(page, "zincir kahve");
  await page.getByLabel("District").selectOption("Kadıköy");
  await expect(page.getByText("68 venues match")).toBeVisible();
  await expect(row(page, "Zincir Kahve").first()).toContainText("Gül Sokak 3, Kadıköy");
  await page.getByLabel("District").selectOption("All");

  await button(page, "Select all that match").click();
  await button(page, "Hide selected").click();
  await expect(dialog(page)).toContainText("Hide 137 venues?");
  await expect(dialog(page)).toContainText("Zincir Kahve (135), Zincir Kahve Rezerv (2)");
  await button(dialog(page), "Hide selected").click();

  await expect(page.getByText("137 venues changed")).toBeVisible();
  const deck = await (await world.visitor()).get("/venues", { city: "istanbul" });
  expect(deck.body.venues).toMatchObject([{ name: "Zencir Kahve" }]);
  await openPage(page, "Activity log");
  await expect(row(page, "Venues hidden")).toContainText("137 venues: Zincir Kahve Rezerv, Zincir");
});

test("a report goes from the phone to the queue, and the venue leaves the deck", async ({
  page,
  browser,
  world,
  mail,
}) => {
  const [closed, misfiled] = await world.addVenues([{ name: "Kapanan" }, { name: "Pideci" }]);
  const phone = await browser.newPage({ baseURL: world.origin, viewport: PHONE, locale: "en-GB" });
  const person = await launch(phone, world);
  await expect(topName(phone)).toBeVisible();
  await phone.goto(`/app/venue/${closed.id}`);
  await button(phone, "Report a problem").click();
  await phone.getByRole("radio", { name: "It has closed for good" }).click();
  await button(phone, "Send report").click();
  await expect(phone.getByText("Thanks, the team will check it.")).toBeVisible();
  await person.post("/reports", { venue_id: misfiled.id, reason: "wrong_category" });
  await signInToAdmin(page, world, mail);
  await openPage(page, "Reports");

  await expect(row(page, "Kapanan")).toContainText("Closed: 1 person");
  await confirm(page, row(page, "Kapanan"), "Hide");
  await button(row(page, "Pideci"), "Edit").click();
  await save(page, { Category: "Pide" });

  await expect(page.getByText("Left this list")).toHaveCount(2);
  const deck = await person.get("/venues", { city: "izmir" });
  expect(deck.body.venues).toMatchObject([{ name: "Pideci", category: "pide" }]);
  await phone.goto("/app/");
  await expect(topName(phone)).toHaveText("Pideci");
  await expect(phone.getByText("Kapanan")).toHaveCount(0);
  await phone.close();
});

test("a venue without a district gets details, and the log says which", async ({
  page,
  world,
  mail,
}) => {
  const venue = await world.addVenue({ city: "istanbul", district: "", branch: "Moda" });
  await signInToAdmin(page, world, mail);
  await openPage(page, "Venues");
  await button(page, "Edit").click();
  await button(dialog(page), "Terrace").click();
  await fillForm(page, { Website: "not a link", "Branch name": " ", Category: "Breakfast" });
  await button(dialog(page), "Save").click();
  await expect(page.getByLabel("Website")).toHaveAttribute("aria-invalid", "true");
  await save(page, { Website: "example.com" });

  const stored = (await world.nobody.get(`/venues/${venue.id}`)).body;
  expect(stored).toMatchObject({ website: "https://example.com", branch: null, tags: ["terrace"] });
  await openPage(page, "Activity log");
  await button(page, "Türkçe").click();
  await expect(row(page, "Mekân düzenlendi")).toContainText("Kategori: Kafe → Kahvaltı");
  await expect(row(page, "Mekân düzenlendi")).toContainText("Şube adı: Moda → (boş)");
});

test("a form that was opened before a colleague's change undoes none of it unseen", async ({
  page,
  world,
  mail,
}) => {
  const colleague = await world.reviewer();
  await signInToAdmin(page, world, mail);
  await openPage(page, "Categories");
  await button(row(page, "Pizza"), "Edit").click();
  await colleague.put("/review/categories/pizza", { name_en: "Pizzeria", name_tr: "Pizzacı" });

  await fillForm(page, { Colour: "#112233", "Turkish name": "İtalyan" });
  await button(dialog(page), "Save").click();
  await expect(page.getByText("Someone else has just changed this to “Pizzacı”.")).toBeVisible();
  await save(page, {});

  const { categories } = (await world.nobody.get("/categories")).body;
  expect(categories.find(({ slug }) => slug === "pizza")).toMatchObject({
    name_en: "Pizzeria",
    name_tr: "İtalyan",
    color: "#112233",
  });
});

test("a swapped centre is caught, an empty city is warned of, and a mistake is removed", async ({
  page,
  world,
  mail,
}) => {
  await signInToAdmin(page, world, mail);
  await openPage(page, "Cities");
  const centre = (lat, lng) => ({ "Latitude of the centre": lat, "Longitude of the centre": lng });
  await button(page, "Add city").click();
  await fillForm(page, { Slug: "urla", Name: "Urla", ...centre("26.76", "38.32") });
  await button(dialog(page), "Save").click();
  await expect(page.getByText("Latitude and longitude look swapped.")).toBeVisible();
  await save(page, centre("38.32", "26.76"));

  await button(row(page, "Urla"), "Make live").click();
  await expect(dialog(page)).toContainText("Urla has no venues yet");
  await button(dialog(page), "Cancel").click();
  await confirm(page, row(page, "Urla"), "Remove");
  await expect(row(page, "Urla")).toHaveCount(0);
});

test("a twin is merged from its report, and a phone that saved it offline ends up right", async ({
  page,
  browser,
  world,
  mail,
}) => {
  const twin = await world.addVenue({ name: "Cafe Lodos" });
  const phone = await browser.newPage({ baseURL: world.origin, viewport: PHONE, locale: "en-GB" });
  const person = await launch(phone, world);
  await expect(topName(phone)).toHaveText("Cafe Lodos");
  await phone.context().setOffline(true);
  await button(phone, "Save").click();
  await world.addVenues([
    { name: "Aaa Uzak", lat: twin.lat + 0.01 },
    { name: "Lodos Kahvesi", lat: twin.lat + 0.0009 },
  ]);
  await person.post("/reports", { venue_id: twin.id, reason: "duplicate" });

  await signInToAdmin(page, world, mail);
  await openPage(page, "Reports");
  await button(row(page, "Cafe Lodos"), "Merge").click();
  await expect(dialog(page).locator("option").nth(1)).toHaveText(/^Lodos Kahvesi · 100\sm/);
  await dialog(page).getByLabel("The venue that stays").selectOption({ index: 1 });
  await save(page, {}, "Merge");
  await expect(page.getByText("Left this list")).toBeVisible();

  await phone.context().setOffline(false);
  await phone.getByRole("tab", { name: "Saved" }).click();
  await phone.getByText("All saved").click();
  await expect(phone.getByText(/Lodos/).filter({ visible: true }).last()).toHaveText(
    "Lodos Kahvesi"
  );
  await expect(
    phone.getByText("Cafe Lodos", { exact: true }).filter({ visible: true })
  ).toHaveCount(0);
  await phone.goto(`/app/venue/${twin.id}`);
  await button(phone, "Like").click();
  await expect.poll(async () => (await person.export()).votes).toMatchObject([{ kind: "like" }]);
  await phone.reload();
  await expect(button(phone, "Like")).toHaveAttribute("aria-pressed", "true");
  await phone.close();
});

test("Venues keeps its filter but not another city's picks, and counts are the present ones", async ({
  page,
  world,
  mail,
}) => {
  await signInToAdmin(page, world, mail);
  await world.addVenues([{ name: "Vapur" }, { name: "Mola" }]);
  await openPage(page, "Venues");
  await page.getByLabel("City").selectOption("İzmir");
  await search(page, "vap");
  for (const goBack of [() => page.goBack(), () => openPage(page, "Venues")]) {
    await openPage(page, "Cities");
    await expect(row(page, "İzmir")).toContainText("2 venues");
    await goBack();
    await expect(page.getByText("1 venue matches")).toBeVisible();
  }

  await button(row(page, "Vapur"), "Select").click();
  await page.getByLabel("City").selectOption("Ankara");
  await expect(page.getByText("0 venues match", { exact: true })).toBeVisible();
});

test("an approval takes a map link, tells of a hidden twin, and leads to its venue", async ({
  page,
  world,
  mail,
}) => {
  await world.addVenue({ name: "Vapur", status: "hidden", lat: 38.43, lng: 27.14 });
  await (
    await world.visitor()
  ).post("/suggestions", { name: "Vapur", city: "izmir", category: "cafe" });
  await signInToAdmin(page, world, mail);
  await button(page, "Approve").click();
  await fillForm(page, { Latitude: "38.43, 27.14", District: "konak" });
  await button(dialog(page), "Approve").click();
  await expect(dialog(page)).toContainText("A hidden venue has this name on this spot.");

  const link = "https://www.google.com/maps/place/x/@38.5,27.2,12z/data=!3d38.44!4d27.15";
  await save(page, { Latitude: link }, "Approve");
  await page.getByRole("link", { name: "Show venue" }).click();
  await expect(row(page, "Vapur").last()).toContainText("Konak · 38.4400, 27.1500");
});
