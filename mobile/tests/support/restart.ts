// Libraries without state of their own are loaded once, which makes a restart quick.
for (const name of ["axios", "react", "react-native", "i18next", "react-i18next"]) {
  const library = require(name);
  jest.doMock(name, () => library);
}

let stopRunning = () => {};
afterEach(() => stopRunning());

export const settle = () => new Promise((resolve) => setImmediate(resolve));

/**
 * Kills the running app wherever it has got to, and loads a new one on the same device, without
 * starting it. Returns all that its stores export.
 */
export function loadApp(server) {
  stopRunning();
  jest.resetModules();
  const app = {
    ...require("./device"),
    ...require("@/services/clock"),
    ...require("@/services/outbox"),
    ...require("@/services/persistedStore"),
    ...require("@/services/sync"),
    ...require("@/stores/catalogue"),
    ...require("@/stores/deck"),
    ...require("@/stores/duels"),
    ...require("@/stores/hands"),
    ...require("@/stores/lists"),
    ...require("@/stores/notices"),
    ...require("@/stores/preferences"),
    ...require("@/stores/resources"),
    ...require("@/stores/session"),
    ...require("@/stores/votes"),
    ...require("@/api/client"),
  };
  require("./network").plugIn(server);
  stopRunning = () => {
    app.kill();
    app.stopSync();
  };
  return app;
}

export async function restartApp(server) {
  const app = loadApp(server);
  await app.startApp();
  await settle();
  return app;
}
