import { createApp } from "@/data/app";
import { i18n } from "@/i18n";
import { kill, revive } from "./device";
import { plugIn } from "./network";

export const settle = () => new Promise((resolve) => setImmediate(resolve));

let running;
/** The app that was started last. */
export const currentApp = () => running;

/** Kills the running app wherever it has got to. */
export async function killApp() {
  kill();
  running?.stop();
  running?.queries.clear();
  running = undefined;
  await settle();
  revive();
}

afterEach(killApp);

const shortcutsOf = (app) => ({
  get user() {
    return app.session.state.getState().user;
  },
  get status() {
    return app.session.state.getState().status;
  },
  get mine() {
    return this.user.mine.getState();
  },
  /** The notices, as the user reads them. */
  get said() {
    return app.device.notices.getState().map(({ key, values }) => i18n.t(key, values));
  },
  /** Sends what can be sent, and resolves to how many actions still wait. */
  async flush() {
    await this.user.sync();
    return this.user.outbox.waiting.getState().length;
  },
});

/** Starts a new app on the same device. */
export async function restartApp(server) {
  await killApp();
  plugIn(server);
  const app = createApp();
  running = Object.assign(shortcutsOf(app), app);
  await running.start();
  await settle();
  return running;
}
