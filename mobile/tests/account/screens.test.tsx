import { SCREENS } from "@pulse/domain/rules/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { linking } from "@/navigation/linking";
import { EmailScreen } from "@/screens/EmailScreen";
import { ProfileScreen } from "@/screens/ProfileScreen";
import { currentApp, openApp, settle, show } from "../support/app";
import { Refused } from "../support/standIn";

const EMAIL = "deniz@example.com";

async function submit(label, value, action) {
  fireEvent.changeText(screen.getByLabelText(label), value);
  fireEvent.press(screen.getByRole("button", { name: action }));
  await settle();
}

async function showProfile(fields, suggestions = []) {
  const server = await openApp();
  const profile = { ...currentApp().mine.profile, ...fields };
  server.routes["GET /me"] = () => profile;
  server.routes["GET /suggestions"] = () => ({ suggestions });
  await act(async () => currentApp().user.mine.take({ profile }));
  await show(<ProfileScreen />);
  return server;
}

async function showEmail(mode) {
  const server = await openApp();
  const navigation = { goBack: jest.fn() };
  await show(<EmailScreen navigation={navigation} route={{ params: { mode } }} />);
  await submit("E-mail address", ` ${EMAIL} `, "Send code");
  return { server, navigation };
}

test("the server knows every screen by name", () => {
  const { Tabs, ...others } = linking.config.screens;
  expect(Object.keys({ ...Tabs.screens, ...others }).sort()).toEqual([...SCREENS].sort());
});

describe("Profile", () => {
  test("shows a visitor the level, the way to the next, and what linking gives", async () => {
    await showProfile({ points: 625, badges: [{ id: "ten_duels", earned_at: "" }] });
    for (const words of ["District Regular", "625 points", "375 more to reach City Insider"]) {
      expect(screen.getByText(words)).toBeTruthy();
    }
    expect(screen.getByRole("progressbar").props["aria-valuenow"]).toBe(50);
    expect(screen.getByTestId("badge-ten_duels")).toHaveTextContent(/Earned/);
    expect(screen.getByTestId("badge-first_checkin")).toHaveTextContent(/Check in at a venue/);
    expect(screen.getByText(/give your votes full weight/)).toBeTruthy();
    expect(screen.queryByText(/Sign out|Curator editor/)).toBeNull();
  });

  test("shows a curator the editor, sign-out and each suggestion's status", async () => {
    const suggestions = ["pending", "added", "rejected"].map((status) => ({
      id: status,
      name: "Boyozcu",
      city: "izmir",
      category: "cafe",
      status,
    }));
    const curator = { is_anonymous: false, email: EMAIL, role: "curator", points: 5000 };
    await showProfile(curator, suggestions);
    for (const words of [
      "City Legend",
      "Curator editor",
      "Sign out",
      "Pending",
      "Added",
      "Rejected",
    ]) {
      expect(screen.getByText(words)).toBeTruthy();
    }
    expect(screen.queryByText("Link e-mail")).toBeNull();
  });

  test("claims no deletion after a 401, and makes way for the question", async () => {
    const server = await showProfile({ points: 7 });
    server.user.token = "replaced";
    fireEvent.press(screen.getByText("Delete my data"));
    fireEvent.press(screen.getByText("Delete everything"));
    await settle();
    expect([currentApp().status, currentApp().mine.profile.points]).toEqual(["ended", 7]);
    expect(screen.queryByText("Delete everything")).toBeNull();
  });
});

describe("the e-mail screen", () => {
  test("sends no malformed code, explains a wrong one, and links with the right one", async () => {
    const { server, navigation } = await showEmail("link");
    await submit("Code", "123", "Verify");
    expect(screen.getByText("Enter the six digits from the e-mail.")).toBeTruthy();
    expect(server.requests.map(({ path }) => path)).not.toContain("/auth/email/verify");
    await submit("Code", "123456", "Verify");
    expect(screen.getByText(/That code is wrong/)).toBeTruthy();
    await submit("Code", "000000", "Verify");
    expect(currentApp().mine.profile.email).toBe(EMAIL);
    expect(navigation.goBack).toHaveBeenCalled();
  });

  test("finds that linking worked when its first answer was lost", async () => {
    const { server, navigation } = await showEmail("link");
    server.fate = ({ path }) => {
      if (path !== "/auth/email/verify") return "delivered";
      if (!server.user.email) return "answer_lost";
      server.routes["POST /auth/email/verify"] = () => {
        throw new Refused(422, "code_expired");
      };
      return "delivered";
    };
    await submit("Code", "000000", "Verify");
    expect(currentApp().mine.profile.email).toBe(EMAIL);
    expect(navigation.goBack).toHaveBeenCalled();
  });

  test("merges only after asking, and starts over when the offer has expired", async () => {
    const { server } = await showEmail("sign_in");
    server.takenEmail = EMAIL;
    server.routes["POST /auth/merge"] = () => {
      throw new Refused(422, "merge_expired");
    };
    await submit("Code", "000000", "Verify");
    expect(server.requests.map(({ path }) => path)).not.toContain("/auth/merge");
    fireEvent.press(screen.getByText("Sign in and merge"));
    fireEvent.press(await screen.findByText("Send a new code"));
    expect(screen.getByLabelText("E-mail address")).toBeTruthy();
    expect([currentApp().status, currentApp().mine.profile.email]).toEqual(["ready", null]);
  });
});
