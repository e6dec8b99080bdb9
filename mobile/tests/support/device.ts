/** The phone under the app. What it stores outlives a restart. */
export const device = {
  disk: new Map(),
  keychain: new Map(),
  isDiskFull: false,
  isKeychainBroken: false,
  isLocked: false,
  /** Called before every read and write, and awaited. If it throws, the access fails. */
  beforeAccess: null,
};

export function wipeDevice() {
  device.disk.clear();
  device.keychain.clear();
  Object.assign(device, {
    isDiskFull: false,
    isKeychainBroken: false,
    isLocked: false,
    beforeAccess: null,
  });
}

let life = { isOver: false };
const forever = new Promise(() => {});

/** From now on this run of the app gets no answer from the disk or the network. */
export const kill = () => void (life.isOver = true);
export const revive = () => void (life = { isOver: false });

/** Call as an access begins. What it returns never resolves once that run has been killed. */
export function watchLife() {
  const own = life;
  return () => (own.isOver ? forever : undefined);
}

const access =
  (kind, operation) =>
  async (...args) => {
    const unlessKilled = watchLife();
    await unlessKilled();
    await device.beforeAccess?.(kind, args[0]);
    await unlessKilled();
    return operation(...args);
  };

function store(entries) {
  if (device.isDiskFull) throw new Error("database or disk is full");
  for (const [key, value] of entries) device.disk.set(key, value);
}

export const asyncStorage = {
  getItem: access("read", (key) => device.disk.get(key) ?? null),
  multiGet: access("read", (keys) => keys.map((key) => [key, device.disk.get(key) ?? null])),
  getAllKeys: access("read", () => [...device.disk.keys()].sort()),
  setItem: access("write", (key, value) => store([[key, value]])),
  multiSet: access("write", store),
  multiRemove: access("write", (keys) => keys.forEach((key) => device.disk.delete(key))),
};

export const secureStore = {
  AFTER_FIRST_UNLOCK: "after first unlock",
  getItemAsync: access("read", (key) => {
    if (device.isKeychainBroken) throw new Error("Could not decrypt the value");
    return device.keychain.get(key) ?? null;
  }),
  setItemAsync: access("write", (key, value, options) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
    const isShut = device.isLocked && options?.keychainAccessible !== "after first unlock";
    if (isShut) throw new Error("User interaction is not allowed");
    device.keychain.set(key, value);
  }),
};

const networkListeners = new Set();

export const netInfo = {
  configuration: {},
  configure: (configuration) => Object.assign(netInfo.configuration, configuration),
  addEventListener(listener) {
    networkListeners.add(listener);
    return () => networkListeners.delete(listener);
  },
};

export function announceNetwork(isConnected) {
  networkListeners.forEach((listener) => listener({ isConnected }));
}
