import { startMailServer } from "../../server/tests/support/mail";
import { button } from "./controls";
import { test as base, expect } from "./index";

/** The server mails its codes to `mail`, a real SMTP server on loopback. */
export const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  mail: async ({}, provide) => {
    const mail = await startMailServer();
    await provide(mail);
    await mail.close();
  },
  serverEnv: ({ mail }, provide) => provide(mail.env),
});

export async function askForCode(page, email) {
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await button(page, "Send code").click();
  await expect(page.getByText(`We sent a code to ${email}.`)).toBeVisible();
}

export async function enterCode(page, code) {
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await button(page, "Verify").click();
}

export async function proveAddress(page, mail, email) {
  await askForCode(page, email);
  await enterCode(page, mail.codeFor(email));
}
