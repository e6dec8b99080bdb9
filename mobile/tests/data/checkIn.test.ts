import { CHECK_IN } from "@pulse/domain/rules/check-in";
import { MINUTE } from "@pulse/domain/rules/time";
import { restartApp } from "../support/restart";
import { createStandIn } from "../support/standIn";

jest.mock("@/platform/location", () => ({
  locate: async () => ({
    status: "found",
    position: { lat: 38.43, lng: 27.14, accuracyM: 10, isMocked: false },
  }),
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ["the same visit within the cooldown", -MINUTE, 1],
  ["a new visit after the cooldown", MINUTE, 2],
])("takes a check-in after a lost answer for %s", async (_, margin, visits) => {
  const server = createStandIn();
  const { checkIn } = (await restartApp(server)).user;
  server.fate = () => "answer_lost";
  expect(await checkIn(server.venues[0].id)).toMatchObject({ kind: "unreachable" });

  jest.spyOn(Date, "now").mockReturnValue(Date.now() + CHECK_IN.cooldown + margin);
  server.fate = () => "delivered";
  expect(await checkIn(server.venues[0].id)).toBeNull();
  expect(server.user.checkIns).toHaveLength(visits);
});
