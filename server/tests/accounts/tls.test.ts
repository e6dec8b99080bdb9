import { expect, onTestFinished, test } from "vitest";
import { startWorld } from "../support";
import { startMailServer } from "../support/mail";
import { EMAIL, outcome } from "./support";

test("smtps sends over TLS, and not to a server whose certificate is untrusted", async () => {
  const mail = await startMailServer({ secure: true });
  onTestFinished(() => mail.close());
  const askThrough = async (SMTP_URL) => {
    const { nobody } = await startWorld({ env: { SMTP_URL } });
    return outcome(await nobody.post("/auth/email/start", { email: EMAIL }));
  };
  expect(await askThrough(mail.url.split("?")[0])).toBe("503 mail_unavailable");
  expect(await askThrough(mail.url)).toBe("200 ok");
  expect(mail.messages).toMatchObject([{ to: EMAIL }]);
});
