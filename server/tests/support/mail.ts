import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/**
 * A real SMTP server on loopback. Give `env` to the server under test, and `close` it afterwards.
 * Set `mood` to "refusing" to have recipients turned down with `refusal`, or to "silent" to have no
 * greeting sent.
 */
export async function startMailServer({ secure = false } = {}) {
  const mail = { messages: [], mood: "working", refusal: [451, "4.3.0 Try again later"] };
  const server = new SMTPServer({
    secure,
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 10,
    onConnect: (_, greet) => mail.mood !== "silent" && greet(),
    onRcptTo({ address }, _, answer) {
      const [responseCode, words] = mail.refusal;
      const error = Object.assign(new Error(`${words} <${address}>`), { responseCode });
      answer(mail.mood === "refusing" ? error : null);
    },
    async onData(stream, { envelope }, accept) {
      const { from, subject, text } = await simpleParser(stream);
      const to = envelope.rcptTo.map(({ address }) => address).join();
      mail.messages.push({ from: from.value[0].address, to, subject, text });
      accept();
    },
  });
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  const host = `127.0.0.1:${server.server.address().port}`;
  // The library's built-in certificate is signed by nobody.
  const url = secure ? `smtps://${host}?tls.rejectUnauthorized=false` : `smtp://${host}`;

  return Object.assign(mail, {
    url,
    env: { SMTP_URL: url },
    /** The code in the latest mail to an address, or undefined. */
    codeFor: (address) =>
      mail.messages
        .findLast(({ to }) => to.toLowerCase() === address.toLowerCase())
        ?.text.match(/\d{6}/)[0],
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
