import { SECOND } from "@pulse/domain/rules/time";
import { AppState } from "react-native";
import { createClient, type Credentials, type Listener } from "@/api/client";
import { watchNetwork } from "@/platform/network";
import { createLocalPushGateway } from "@/platform/push";
import { createAccount } from "./account";
import { createCopies } from "./copies";
import { createDevice } from "./device";
import { createSession } from "./session";

export const RETRY_INTERVAL = 30 * SECOND;
/** Keeps one failing route beside a working one from waking the app without end. */
const SHORTEST_RECOVERY_GAP = 5 * SECOND;

/** Wires all of the app's data. Nothing runs before `start`, and nothing after `stop`. */
export function createApp() {
  const device = createDevice();
  const copies = createCopies();
  /** A vendor's gateway would take the local one's place here. */
  const push = createLocalPushGateway();
  const listener: Listener = {
    onDate: device.correctClock,
    onOutcome(failure, { token }) {
      device.isOnline.setState(failure?.kind !== "unreachable", true);
      if (failure?.kind === "superseded") void session.connect();
      if (failure?.kind === "unauthorized" && token) void session.end(token);
    },
  };
  const clientOf = (credentials: Credentials) => createClient(credentials, listener);
  const session = createSession(device, copies, clientOf);
  const user = () => session.state.getState().user;
  let stops: (() => void)[] = [];
  let wokeAt = Date.now();

  /** What is shown may be old: the app is back in the foreground, or the connection is. */
  function wake(): void {
    wokeAt = Date.now();
    void session.connect();
    void user()?.refresh();
    void copies.queries.invalidateQueries();
  }

  function tryAgain(): void {
    if (AppState.currentState !== "background") void (user()?.sync() ?? session.connect());
  }

  return {
    device,
    session,
    push,
    queries: copies.queries,
    account: createAccount(device, session),
    /** Calls that say nothing of who makes them. */
    nobody: clientOf({}),

    /** `onLoaded` runs once the preferences are known, before anything is asked of the server. */
    async start(onLoaded?: () => void): Promise<void> {
      await device.load();
      onLoaded?.();
      const timer = setInterval(tryAgain, RETRY_INTERVAL);
      const foreground = AppState.addEventListener("change", (to) => to === "active" && wake());
      stops = [
        () => clearInterval(timer),
        () => foreground.remove(),
        watchNetwork((isConnected) =>
          isConnected ? wake() : device.isOnline.setState(false, true)
        ),
        device.isOnline.subscribe(
          (is) => is && Date.now() - wokeAt > SHORTEST_RECOVERY_GAP && wake()
        ),
        push.onMessage(({ title, body = "" }) =>
          device.notify({ key: "sync.pushed", values: { title, body } })
        ),
        // A registration belongs to one identity.
        session.state.subscribe((now, before) => {
          if (before.user && before.user.id !== now.user?.id) void push.unregister();
          if (now.user && before.user?.id !== now.user.id) void push.register();
        }),
      ];
      await session.start();
    },

    stop(): void {
      stops.forEach((stop) => stop());
      user()?.close();
    },
  };
}

export type App = ReturnType<typeof createApp>;
