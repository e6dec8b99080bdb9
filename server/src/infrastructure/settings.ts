import { resolve } from "node:path";
import { z } from "zod";

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const limit = (usual: number) => whole(1, 1_000_000_000).default(usual);
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = (example: string) =>
  address(/^https?$/, example).transform((url) => url.replace(/\/+$/, ""));

const Settings = z.object({
  PORT: whole(0, 65535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PULSE_DATA_DIR: z
    .string()
    .default("data")
    .transform((path) => resolve(path)),
  PULSE_WEB_DIR: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be an address such as postgres://pulse@localhost/pulse")
    .optional(),
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com").optional(),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
  PUBLIC_URL: webAddress("https://pulse.example.com").optional(),
  ROUTER_URL: webAddress("http://localhost:5000").optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email("must be an e-mail address").optional(),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}\.[\w.-]+$/,
      "must be a team id and a bundle id, such as ABCDE12345.com.example.pulse"
    )
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "must be a package name such as com.example.pulse")
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(",").map((one) => one.trim().toUpperCase()))
    .refine(
      (list) => list.every((one) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(one)),
      "must be fingerprints such as 14:6D:…:E5, with commas between"
    )
    .optional(),
  TRUST_PROXY: whole(0, 10).optional(),
  /** Under the phone's own timeout, so that it hears a 503 and not silence. */
  ANSWER_SECONDS: whole(1, 600).default(9),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  REQUESTS_PER_IDENTITY_MINUTE: limit(1200),
  REQUESTS_PER_ADDRESS_MINUTE: limit(30_000),
  IDENTITIES_PER_ADDRESS_HOUR: limit(300),
  CODES_PER_ADDRESS_HOUR: limit(300),
  CODES_PER_MAILBOX_HOUR: limit(5),
  WRONG_CODES_PER_MAILBOX_DAY: limit(20),
});
export type Settings = z.infer<typeof Settings>;

/** An empty variable counts as unset. The error names the setting and never repeats its value. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const result = Settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  throw new Error(`Bad setting ${issue.path.join(".")}: ${issue.message}`);
}

/** Pulse speaks no TLS, so an https address means proxies. A guess at how many would fail unseen. */
export function requireProxyCount({ PUBLIC_URL, TRUST_PROXY }: Settings): void {
  if (TRUST_PROXY !== undefined || !/^https:/i.test(PUBLIC_URL ?? "")) return;
  throw new Error(
    "PUBLIC_URL is https, so set TRUST_PROXY to the number of proxies in front of this server: " +
      "1 for nginx alone, 2 for a CDN and nginx."
  );
}
