import { addReviewer } from "../../server/src/services/accounts/accounts";
import { proveAddress } from "./account";
import { button } from "./controls";
import { expect } from "./index";

export const REVIEWER = "reviewer@example.com";
export const DESKTOP = { width: 1280, height: 800 };

/** Ends on Suggestions. */
export async function signInToAdmin(page, world, mail) {
  await addReviewer(world.ctx, REVIEWER);
  await page.goto("/app/admin");
  await proveAddress(page, mail, REVIEWER);
  await expect(page.getByRole("heading", { name: "Overview" })).toBeVisible();
  await openPage(page, "Suggestions");
}

export async function openPage(page, name) {
  await page.getByRole("link", { name, exact: true }).click();
  await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

export const row = (page, name) => page.getByRole("group", { name, exact: true });
export const dialog = (page) => page.getByRole("dialog").last();

/** Sets the open form's fields, by label. */
export async function fillForm(page, values) {
  for (const [label, value] of Object.entries(values)) {
    const field = dialog(page).getByLabel(label, { exact: true });
    const isMenu = await field.evaluate(({ tagName }) => tagName === "SELECT");
    await (isMenu ? field.selectOption({ label: value }) : field.fill(value));
  }
}

export async function confirm(page, where, name) {
  await button(where, name).click();
  await button(dialog(page), name).click();
}

export async function save(page, values, name = "Save") {
  await fillForm(page, values);
  await button(dialog(page), name).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

/** Something for every page: a suggestion, a report, a curator, a flag, a burst with a hold, and a block. */
export async function seedReviewWork(world) {
  const [crowded, far] = await world.addVenues([
    { name: "Kordon Kahvecisi" },
    { name: "Kale Pide", city: "ankara", category: "pide" },
  ]);
  for (let made = 0; made < 21; made++) {
    await (await world.visitor({ from: "203.0.113.9" })).vote(crowded);
  }
  const traveller = await world.linked();
  await traveller.checkIn(crowded);
  await traveller.checkIn(far);
  await traveller.post("/suggestions", { name: "<b>Meze</b>", city: "izmir", category: "meyhane" });
  await traveller.post("/reports", { venue_id: far.id, reason: "closed" });
  await world.nobody.post("/events", { screen: "Top10", session_id: "one" });
  await world.recompute();
  await world.curator({ display_name: "Ege Sofrası" });
  const colleague = await world.reviewer();
  await colleague.post("/review/blocks", { user_ids: [(await world.visitor()).id] });
  return { crowded, traveller };
}
