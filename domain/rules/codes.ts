import { MINUTE } from "./time";

export const CODE = { digits: 6, lifetime: 10 * MINUTE, tries: 5 } as const;
export const CODE_PATTERN = new RegExp(`^\\d{${CODE.digits}}$`);

export const MAX_EMAIL_LENGTH = 254;

/** One plain address: nothing that a mail header could read as a name or a second recipient. */
export const EMAIL_PATTERN = /^[\w+'-]+(\.[\w+'-]+)*@([A-Za-z\d-]+\.)+[A-Za-z][A-Za-z\d-]+$/;
