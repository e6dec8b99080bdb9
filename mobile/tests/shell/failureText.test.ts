import { Reason } from "@pulse/domain/schemas/refusals";
import { resultOf } from "@/api/result";
import { i18n, LANGUAGES } from "@/i18n";
import { failureText } from "@/i18n/failureText";

const said = (status, body) => failureText(resultOf(status, body).failure);

afterEach(() => i18n.changeLanguage("en"));

it.each(LANGUAGES)("leaves no blank unfilled in %s", async (language) => {
  await i18n.changeLanguage(language);
  const texts = Reason.options.map((reason) => said(422, { reason }));
  expect(texts.filter((text) => /{{|\$t|refusals\./.test(text))).toEqual([]);
});

it("fills in the distance, the time and the limit", () => {
  const retry_at = new Date(2027, 2, 1, 14, 15).toISOString();
  expect(said(422, { reason: "too_far", distance_m: 1240 })).toMatch(/1\.2 km away.*150 m/);
  expect(said(429, { reason: "rate_limited", retry_at })).toContain("14:15");
  expect(said(422, { reason: "too_many_photos" })).toContain("at most 10 photos");
});

it("tells a failing server from a missing connection", () => {
  expect(said(502, "<html>")).toContain("a problem on its side");
  expect(said(200, "<html>")).toContain("Check your connection");
});

it("has words for a reason that it does not know", () => {
  expect(said(422, { reason: "from_a_later_release" })).toContain("That didn't work");
});
