import { once } from "node:events";
import { createServer, request as httpRequest } from "node:http";
import { text } from "node:stream/consumers";

// The SDK starts an interval as it loads, which would keep the test process alive.
const intervals = jest.spyOn(global, "setInterval");
const Sentry = require("@sentry/react-native");
const { startSentry } = require("@/platform/crashReportsSentry");

jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.2.3", ios: { buildNumber: "45" } },
}));

const USER_ID = "7b0c6f0e-52f4-4c0b-9a53-2f6f1f0f6a11";
const TRACES = [USER_ID, "deniz@example.com", "Kordon", "pulse.example", "38.4237"];

const received = [];
const collector = createServer(async (request, response) => {
  received.push({ url: request.url, headers: request.headers, body: await text(request) });
  response.end("{}");
});
const appsOwnHandler = jest.fn();
let report;

/** A phone's `fetch` is native code, which Node's own client stands in for. */
async function fetchOverNode(url, { method, headers, body }) {
  const [response] = await once(httpRequest(url, { method, headers }).end(body), "response");
  return { status: response.resume().statusCode, headers: new Map() };
}

beforeAll(async () => {
  await once(collector.listen(0, "127.0.0.1"), "listening");
  Object.assign(global, { __DEV__: false, fetch: fetchOverNode });
  ErrorUtils.setGlobalHandler(appsOwnHandler);
  report = startSentry(`http://key@127.0.0.1:${collector.address().port}/1`);
});
beforeEach(() => void (received.length = 0));
afterAll(async () => {
  collector.close();
  await Sentry.close();
  intervals.mock.results.forEach(({ value }) => clearInterval(value));
});

function crashOf(message) {
  const error = new TypeError(message, { cause: new Error("Kordon Meze") });
  error.stack = [
    `TypeError: ${message}`,
    "    at showVenue (https://pulse.example/app/index-1a2b.js:12:34)",
    `    at https://pulse.example/app/venue/${USER_ID}:1:2`,
  ].join("\n");
  return Object.assign(error, { venue: "Kordon Meze" });
}

async function whatLeft() {
  await Sentry.flush();
  const sent = JSON.stringify(received);
  expect(TRACES.filter((trace) => sent.includes(trace))).toEqual([]);
  return received.map(({ body }) => JSON.parse(body.split("\n")[2]));
}

test("a report holds the error's type and place, and nothing of the user or a venue", async () => {
  Sentry.setUser({ id: USER_ID, email: "deniz@example.com" });
  Sentry.setTag("venue", "Kordon Meze");
  Sentry.setContext("position", { lat: 38.4237 });
  Sentry.addBreadcrumb({ message: "Opened Kordon Meze" });
  report(crashOf(`No vote by deniz@example.com (${USER_ID})\n  at Kordon Meze (Konak)`));

  const [event, ...others] = await whatLeft();
  expect(others).toEqual([]);
  expect(event.release).toBe("pulse@1.2.3+45");
  expect(event.sdk.settings.infer_ip).toBe("never");
  expect(event.exception.values).toMatchObject([
    {
      type: "TypeError",
      stacktrace: { frames: [{ lineno: 1 }, { function: "showVenue", lineno: 12 }] },
    },
  ]);
});

test("a thrown object or string gives nothing away either", async () => {
  report({ "Kordon Meze": USER_ID });
  report("Kordon Meze");
  expect(await whatLeft()).toHaveLength(2);
});

test("an uncaught error is reported by itself, and then takes its usual course", async () => {
  const crash = crashOf("Kordon Meze is gone");
  const handedOn = new Promise((resolve) => appsOwnHandler.mockImplementation(resolve));
  ErrorUtils.getGlobalHandler()(crash, true);
  expect(await handedOn).toBe(crash);
  expect(await whatLeft()).toMatchObject([{ level: "fatal" }]);
});

test("with Sentry unreachable, a report is dropped without a word", async () => {
  collector.close();
  collector.closeAllConnections();
  const spoken = ["error", "warn"].map((level) => jest.spyOn(console, level));
  report(new Error("Another"));
  expect(await whatLeft()).toEqual([]);
  expect(spoken.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
