import validator from "validator";

/** The form in which addresses compare: lower-cased, and without the big providers' aliases. */
export function mailboxOf(email: string): string {
  const address = email.trim().toLowerCase();
  return validator.normalizeEmail(address) || address;
}
