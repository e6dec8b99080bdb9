import { describe, expect, it } from "vitest";
import { actionTime, allowanceDay, calendarDay, isoTime } from "../rules/time";
import { DAY, HOUR, MINUTE, SECOND } from "../rules/time";

const NOW = Date.parse("2027-03-10T12:00:00Z");

it("measures durations in milliseconds", () => {
  expect([SECOND, MINUTE, HOUR, DAY]).toEqual([1000, 60_000, 3_600_000, 86_400_000]);
});

it("writes times in UTC", () => {
  expect(isoTime(NOW + 7)).toBe("2027-03-10T12:00:00.007Z");
});

describe("calendarDay", () => {
  it.each(["2027-01-15", "2027-07-15"])("turns at midnight in Istanbul on %s", (date) => {
    const midnight = Date.parse(`${date}T00:00:00+03:00`);
    const day = Date.parse(date) / DAY;
    expect(calendarDay(midnight - 1)).toBe(day - 1);
    expect(calendarDay(midnight)).toBe(day);
    expect(calendarDay(midnight + DAY - 1)).toBe(day);
  });

  it("agrees with the time zone database through a year", () => {
    const istanbulDate = new Intl.DateTimeFormat("sv", { timeZone: "Europe/Istanbul" });
    for (let time = NOW; time < NOW + 365 * DAY; time += 25 * HOUR) {
      expect(calendarDay(time) * DAY).toBe(Date.parse(istanbulDate.format(time)));
    }
  });
});

describe("actionTime", () => {
  const created = NOW - DAY;

  it.each([
    ["no stamp as now", undefined, NOW],
    ["a stamp from before the identity as its creation", created - 1, created],
    ["a stamp of zero as its creation", 0, created],
    ["a stamp just after its creation as it is", created + 1, created + 1],
    ["a stamp just before now as it is", NOW - 1, NOW - 1],
    ["a future stamp as now", NOW + 1, NOW],
  ])("takes %s", (_, stamped, expected) => {
    expect(actionTime(stamped, created, NOW)).toBe(expected);
  });
});

describe("allowanceDay", () => {
  it("is the action's own day for seven days", () => {
    expect(allowanceDay(NOW - 7 * DAY, NOW)).toBe(calendarDay(NOW) - 7);
  });

  it("is the day of arrival after that", () => {
    expect(allowanceDay(NOW - 7 * DAY - 1, NOW)).toBe(calendarDay(NOW));
  });
});
