// Runs the API from source on sample data, and Expo pointed at it. Both reload on a change.
// With --phone, the API is open to the local network, where a phone can reach it.
import { spawn } from "node:child_process";
import { lanNetwork } from "lan-network";

const isForPhone = process.argv.includes("--phone");
const port = process.env.PORT || "3000";

/** As Expo chooses the address in its QR code. The first interface may be a VPN's. */
async function lanAddress() {
  const chosen = process.env.REACT_NATIVE_PACKAGER_HOSTNAME?.trim();
  if (chosen) return chosen;
  const network = await lanNetwork().catch(() => null);
  if (network && !network.internal) return network.address;
  console.error("This computer is on no network that a phone could join.");
  process.exit(1);
}

const host = isForPhone ? await lanAddress() : "127.0.0.1";
const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${host}:${port}`;
console.log(`The app will call ${apiUrl}`);

const api = spawn(
  process.execPath,
  [
    "node_modules/tsx/dist/cli.mjs",
    "watch",
    "--clear-screen=false",
    "server/src/cli/main.ts",
    "serve",
    "--sample",
  ],
  {
    // Expo keeps the keyboard, and with it the QR code and its shortcuts.
    stdio: ["ignore", "inherit", "inherit"],
    env: { ...process.env, PORT: port, HOST: isForPhone ? "0.0.0.0" : "127.0.0.1" },
  }
);
const expo = spawn(
  process.execPath,
  ["../node_modules/expo/bin/cli", "start", ...(isForPhone ? ["--lan"] : ["--web", "--localhost"])],
  {
    cwd: "mobile",
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      ...(isForPhone && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
    },
  }
);

const stop = () => [api, expo].forEach((child) => child.kill());
for (const child of [api, expo]) child.on("exit", stop);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
