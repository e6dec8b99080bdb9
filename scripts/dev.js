// Runs the API from source on sample data, and Expo pointed at it. Both reload on a change.
// With --phone, the API is open to the local network, where a phone can reach it.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";

const isForPhone = process.argv.includes("--phone");
const port = process.env.PORT || "3000";

function lanAddress() {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
  if (address) return address;
  console.error("This computer is on no network that a phone could join.");
  process.exit(1);
}

const apiUrl =
  process.env.EXPO_PUBLIC_API_URL || `http://${isForPhone ? lanAddress() : "127.0.0.1"}:${port}`;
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
  { cwd: "mobile", stdio: "inherit", env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl } }
);

const stop = () => [api, expo].forEach((child) => child.kill());
for (const child of [api, expo]) child.on("exit", stop);
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
