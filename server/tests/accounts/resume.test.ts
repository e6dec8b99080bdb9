import { HOUR } from "@pulse/domain/rules/time";
import { expect, test } from "vitest";
import { startWorld } from "../support";
import { outcome } from "./support";

const cookiesOf = async (person) => (await person.put("/auth/resume")).headers["set-cookie"];
const browserOf = async (person) => ({
  headers: { cookie: (await cookiesOf(person))[0].split(";")[0] },
});

test.each([
  [{}, ""],
  [{ PUBLIC_URL: "https://pulse.example.com" }, " Secure;"],
])("with %j the session's cookie is closed to scripts and other sites", async (env, secure) => {
  const guest = await (await startWorld({ env })).visitor();
  expect(await cookiesOf(guest)).toEqual([
    `pulse_session=${guest.token}; Max-Age=34560000; Path=/auth/resume; HttpOnly;${secure} SameSite=Strict`,
    `pulse_resumable=1; Max-Age=34560000; Path=/app;${secure} SameSite=Strict`,
  ]);
});

test("the cookie gives its session back, as old as it was, and opens nothing else", async () => {
  const world = await startWorld();
  const reviewer = await world.reviewer();
  const browser = await browserOf(reviewer);
  world.clock.advance(13 * HOUR);
  const { token, profile } = (await world.nobody.post("/auth/resume", undefined, browser)).body;
  expect(profile.user_id).toBe(reviewer.id);
  expect(outcome(await world.as(token).get("/review/flags"))).toBe("401 sign_in_again");
  expect((await world.nobody.get("/me", {}, browser)).status).toBe(401);
});

test.each([
  ["POST", "/auth/signout"],
  ["DELETE", "/me"],
])("nothing resumes after %s %s", async (method, path) => {
  const world = await startWorld();
  const guest = await world.visitor();
  const browser = await browserOf(guest);
  await guest.call(method, path);
  expect((await world.nobody.post("/auth/resume", undefined, browser)).status).toBe(401);
});
