import { randomUUID } from "node:crypto";
import { EmailStartRequest, EmailVerifyRequest } from "@pulse/domain/schemas/accounts";
import { ScreenView } from "@pulse/domain/schemas/events";
import { AnonymousRequest } from "@pulse/domain/schemas/profile";
import { newUser, open, profileOf, Refused } from "./state";

const CODE = "000000";
const sessionOf = (user) => ({ token: user.token, profile: profileOf(user) });
const acknowledge = (schema) => open(({ body }) => schema.parse(body) && { ok: true });

export const accountRoutes = {
  "POST /auth/anonymous": open(({ server, body }) => {
    AnonymousRequest.parse(body);
    server.user = newUser(server.now());
    return sessionOf(server.user);
  }),

  "POST /auth/email/start": acknowledge(EmailStartRequest),

  // Set `server.takenEmail` to an address that another account is to have.
  "POST /auth/email/verify": open(({ server, user, body }) => {
    const { email, code, link = true } = EmailVerifyRequest.parse(body);
    if (code !== CODE) throw new Refused(422, "wrong_code");
    if (user && email === server.takenEmail) {
      return { status: "existing_account", merge_token: randomUUID() };
    }
    if (user && !link) throw new Refused(404, "no_account");
    if (user) return { status: "linked", profile: profileOf(Object.assign(user, { email })) };
    if (server.user?.email !== email) throw new Refused(404, "no_account");
    server.user.token = randomUUID();
    return { status: "signed_in", ...sessionOf(server.user) };
  }),

  "POST /auth/merge": ({ server, user }) =>
    sessionOf(
      Object.assign(user, { id: randomUUID(), token: randomUUID(), email: server.takenEmail })
    ),

  "POST /auth/signout": ({ user }) => {
    user.token = null;
    return { ok: true };
  },

  "GET /me": ({ user }) => profileOf(user),

  "DELETE /me": open(({ server, user, headers }) => {
    if (!user && headers.Authorization !== server.deletedBy) throw new Refused(401, "unauthorized");
    if (user) Object.assign(server, { user: null, deletedBy: headers.Authorization });
    return { ok: true };
  }),

  "POST /events": acknowledge(ScreenView),
};
