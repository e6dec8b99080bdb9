import { disposableEmailBlocklistSet } from "disposable-email-domains-js";
import validator from "validator";
import { Refusal } from "../refusal";

/** Providers' other names that `validator` does not know. */
const MAIN_DOMAINS: Record<string, string> = {
  "mac.com": "icloud.com",
  "me.com": "icloud.com",
  "pm.me": "proton.me",
  "protonmail.ch": "proton.me",
  "protonmail.com": "proton.me",
  "yandex.com.tr": "yandex.ru",
};

const THROWAWAY_DOMAINS = disposableEmailBlocklistSet();

/** Lower-cased, and without the aliases that `validator` knows, such as Gmail's dots. */
export function normalizedAddress(email: string): string {
  const address = email.trim().toLowerCase();
  return validator.normalizeEmail(address) || address;
}

/** The form in which addresses compare. A change to it needs a migration of the stored ones. */
export function mailboxOf(email: string): string {
  const [tagged, given] = normalizedAddress(email).split("@") as [string, string];
  const name = tagged.replace(/(?<=.)\+.*/, "");
  const domain = MAIN_DOMAINS[given] ?? given;
  return `${domain === "proton.me" ? name.replace(/[._-]/g, "") : name}@${domain}`;
}

export function refuseIfThrowaway(email: string): void {
  const labels = mailboxOf(email).split("@")[1]!.split(".");
  if (labels.some((_, from) => THROWAWAY_DOMAINS.has(labels.slice(from).join(".")))) {
    const message = "A throwaway address cannot have an account. Use another.";
    throw new Refusal(422, "throwaway_email", message, { field: "email" });
  }
}
