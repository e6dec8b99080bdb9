import { afterEach, vi } from "vitest";
import { createQueue } from "@/data/serial";
import { asyncStorage, netInfo, secureStore } from "../support/device";

// What `support/setup.ts` and Jest's preset do, for the app's data alone.
vi.stubGlobal("afterEach", afterEach);
vi.doMock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));
vi.doMock("@react-native-community/netinfo", () => ({ default: netInfo }));
vi.doMock("expo-secure-store", () => secureStore);
vi.doMock("expo-crypto", () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));
vi.doMock("expo-localization", () => ({ getLocales: () => [] }));
vi.doMock("@/platform/haptics", () => ({}));
vi.doMock("@/platform/location", () => ({}));
vi.doMock("@/platform/saveFile", () => ({}));
vi.doMock("react-native", () => ({
  Platform: { OS: "ios" },
  AppState: { addEventListener: () => ({ remove() {} }) },
}));

export const { killApp, restartApp } = await import("../support/restart");

/** Lets `restartApp` take the real server for a stand-in. Requests are served in their order. */
export function serverOf(world) {
  const inTurn = createQueue();
  const requests = [];
  function handle(request) {
    const { method, path, query, body, headers } = request;
    requests.push(request);
    const data = ["GET", "DELETE"].includes(method) ? query : body;
    return inTurn(() => world.nobody.call(method, path, data, { headers }));
  }
  return { requests, handle, fate: () => "delivered" };
}
