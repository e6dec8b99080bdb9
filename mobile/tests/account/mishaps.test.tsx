import { go, launch, press } from "../shell/harness";
import { CODE } from "@pulse/domain/rules/codes";
import { isoTime } from "@pulse/domain/rules/time";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";
import { DEVICE_PREFIX, ROOT } from "@/platform/storage";
import { currentApp, setOnline, settle } from "../support/app";
import { device } from "../support/device";
import { open, Refused } from "../support/standIn";

// Jest cannot run the `import()` that fetches this screen on demand.
jest.mock("@/navigation/lazyScreens", () => ({
  ...jest.requireActual("@/navigation/lazyScreens"),
  ...require("@/screens/EmailScreen"),
}));
const mockFiles = new Map();
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache" },
  File: function (folder, name) {
    const uri = `${folder}/${name}`;
    return {
      uri,
      create() {},
      exists: mockFiles.has(uri),
      write: (text) => mockFiles.set(uri, text),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const EMAIL = "deniz@example.com";
const refuse = (...refusal) =>
  open(() => {
    throw new Refused(...refusal);
  });

async function submit(label, value, action) {
  fireEvent.changeText(screen.getByLabelText(label), value);
  await press(action);
}

async function askForCode(mode, options) {
  const server = await launch(options);
  await go("Email", { mode });
  await submit("E-mail address", EMAIL, "Send code");
  return server;
}

async function restart(server) {
  screen.unmount();
  await launch({ server });
}

afterEach(() => jest.restoreAllMocks());

it("opens on the code field after a restart, until the code has run out", async () => {
  const server = await askForCode("link");
  await restart(server);
  expect(screen.getByText(`If you have a code for ${EMAIL}, enter it here.`)).toBeOnTheScreen();
  expect(server.requests.filter(({ path }) => path === "/auth/email/start")).toHaveLength(1);

  jest.spyOn(Date, "now").mockReturnValue(Date.now() + CODE.lifetime);
  await restart(server);
  expect(screen.queryByLabelText("Code")).toBeNull();
  expect([...device.disk.values()].join()).not.toContain(EMAIL);
});

it("takes a code from someone who has asked too often", async () => {
  const tooOften = refuse(429, "rate_limited", { retry_at: isoTime(Date.now()) });
  const server = await askForCode("link", { routes: { "POST /auth/email/start": tooOften } });
  expect(screen.getByText(`No new code was sent to ${EMAIL}.`)).toBeOnTheScreen();
  await submit("Code", "000000", "Verify");
  expect(server.user.email).toBe(EMAIL);
});

it("asks for no code once wrong tries have closed the mailbox", async () => {
  const closed = refuse(429, "rate_limited", { field: "code", retry_at: isoTime(Date.now()) });
  await askForCode("link", { routes: { "POST /auth/email/start": closed } });
  expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Code")).toBeNull();
});

it("asks before it links an address that was given to sign in", async () => {
  const server = await askForCode("sign_in");
  await submit("Code", "000000", "Verify");
  expect(screen.getByText("This address has no account")).toBeOnTheScreen();
  expect(server.user.email).toBeNull();
  await press("Link this address");
  expect(currentApp().mine.profile.email).toBe(EMAIL);
});

async function linkedWithUnsentVote() {
  const server = await askForCode("link");
  await submit("Code", "000000", "Verify");
  await setOnline(server, false);
  await act(() => currentApp().user.vote(server.venues[0], "like"));
  await press("Profile", "tab");
  return server;
}

async function confirmSignOut() {
  await press("Sign out");
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  await settle();
}

it("lets a sign-out be cancelled while the server hangs", async () => {
  const server = await linkedWithUnsentVote();
  let answer;
  const hanging = new Promise((resolve) => (answer = resolve));
  server.fate = () => hanging;
  await confirmSignOut();
  await press("Cancel");
  answer("delivered");
  await settle();
  expect([currentApp().mine.profile.email, server.user.ballots.size]).toEqual([EMAIL, 1]);
});

it("warns before a sign-in to another account drops unsent work", async () => {
  const server = await linkedWithUnsentVote();
  server.handle({ method: "POST", path: "/auth/anonymous", body: { install_id: "other" } });
  server.user.email = "ada@example.com";
  await setOnline(server, true);
  await press("Sign in with e-mail");
  await submit("E-mail address", "ada@example.com", "Send code");
  await submit("Code", "000000", "Verify");
  expect(screen.getByText(/^1 change made with the previous account/)).toBeOnTheScreen();
  expect(currentApp().mine.profile.email).toBe(EMAIL);
  await press("Sign in anyway");
  expect(currentApp().mine.profile.email).toBe("ada@example.com");
});

it.each([
  ["a sign-out", (app) => app.account.signOut()],
  ["a deletion", (app) => app.session.deleteUser()],
  ["starting afresh", (app) => app.session.startAfresh()],
])("keeps nothing of a user after %s", async (_, leave) => {
  const server = await askForCode("link", { routes: { "GET /me/export": () => ({}) } });
  const app = currentApp();
  const { token } = server.user;
  const untouched = app.device.preferences.getState();
  await go("Venue", { id: server.venues[0].id });
  await act(async () => {
    await app.account.exportMyData();
    app.device.setArea("izmir", { near: { lat: 38.432, lng: 27.141 } });
    app.device.preferences.setState({ language: "en", addedLater: "private" });
    for (const prefix of [DEVICE_PREFIX, ...Object.values(app.user.prefixes)]) {
      device.disk.set(`${prefix}added-later`, "private");
    }
    server.fate = ({ method }) => (method === "DELETE" ? "delivered" : "lost");
    await app.user.vote(server.venues[0], "save");
    await leave(app);
  });
  await settle();

  const stored = [...device.disk].map(([key, text]) => [
    decodeURIComponent(key.replace(ROOT, "")),
    JSON.parse(text),
  ]);
  expect(Object.fromEntries(stored)).toEqual({
    "device/preferences": { ...untouched, language: "en" },
    'device/copies/["cities"]': expect.anything(),
  });
  expect([...device.keychain.values()]).toEqual([
    server.requests.find(({ body }) => body?.install_id).body.install_id,
    JSON.stringify({ identity: null, toRevoke: [token] }),
  ]);
  expect(mockFiles.size).toBe(0);
});

it("signs out without a connection, and revokes the token later, after a restart too", async () => {
  const server = await linkedWithUnsentVote();
  const account = server.user;
  await confirmSignOut();
  await press("Sign out anyway");
  expect([currentApp().user, account.token]).toEqual([null, expect.any(String)]);

  server.fate = () => "delivered";
  await restart(server);
  expect([account.token, account.ballots.size]).toEqual([null, 0]);
  expect(currentApp().mine.profile).toMatchObject({ is_anonymous: true });
});

describe("Delete my data", () => {
  async function attempt(fate) {
    const server = await launch();
    await press("Profile", "tab");
    await press("Delete my data");
    server.fate = () => fate;
    await press("Delete everything");
    server.fate = () => "delivered";
    return server;
  }

  it.each([
    ["a second try", () => press("Delete everything")],
    ["a restart", restart],
  ])("reads as done at %s after its answer was lost", async (_, goOn) => {
    await goOn(await attempt("answer_lost"));
    expect(screen.getByText("Your data was deleted.")).toBeOnTheScreen();
    expect(currentApp().status).toBe("ready");
  });

  it("deletes nothing later by itself, and claims nothing if the session then ends", async () => {
    const server = await attempt("lost");
    const { user } = server;
    await restart(server);
    user.token = "revoked";
    await restart(server);
    expect([server.user, currentApp().status]).toEqual([user, "ended"]);
  });
});

it.each([
  ["there is no network", { fate: () => "lost" }, "Connect to load venues", 2],
  ["the server hangs", { fate: () => "timeout" }, /taking too long/, 1],
  [
    "the server fails",
    { routes: { "GET /cities": refuse(500, "internal_error") } },
    /on its side/,
    1,
  ],
])("names the cause when %s at the first launch", async (_, { fate, routes }, cause, tries) => {
  const asked = [];
  const noted = ({ path }) => (asked.push(path), fate?.() ?? "delivered");
  await launch({ city: null, fate: noted, routes });
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(asked.filter((path) => path === "/cities")).toHaveLength(tries);
});

it("links the privacy pages from the first launch, Profile and the e-mail form", async () => {
  const opened = jest.spyOn(Linking, "openURL").mockResolvedValue();
  await launch({ city: null });
  await press("Privacy notice");
  await press(/^İzmir/);
  await press("Profile", "tab");
  await press("Deleting an account");
  await press("Link e-mail");
  await press("Privacy notice");
  expect(opened.mock.calls.flat()).toEqual([
    "/privacy?lang=en",
    "/delete-account?lang=en",
    "/privacy?lang=en",
  ]);
});

it("hands the export to the share sheet", async () => {
  await launch({ routes: { "GET /me/export": () => ({ votes: ["mine"] }) } });
  await press("Profile", "tab");
  await press("Export my data");
  const [uri] = shareAsync.mock.lastCall;
  expect(JSON.parse(mockFiles.get(uri))).toEqual({ votes: ["mine"] });
});
