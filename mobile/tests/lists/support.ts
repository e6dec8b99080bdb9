import { loadApp, settle } from "../support/restart";

/** Kills the running app, if any, and starts another on what the device holds. */
export async function restart(server) {
  const app = { ...loadApp(server), ...require("@/stores/lists") };
  await app.startApp();
  await settle();
  return app;
}

export const setOnline = (server, isOnline) => {
  server.fate = () => (isOnline ? "delivered" : "lost");
};

const summary = ({ title, venues }) => [title, ...venues.map(({ name }) => name)];

/** Each list as its title followed by the names of its venues. */
export const shown = (app) => app.useLists.getState().lists.map(summary);

export function stored(server) {
  return server.routes["GET /lists"]({ server }).lists.map(summary);
}
