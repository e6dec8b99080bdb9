import { spawn } from "node:child_process";
import { once } from "node:events";
import { onTestFinished } from "vitest";

/** Starts the real `pulse` command. It is killed when the test ends. */
export function startPulse(args, env) {
  const child = spawn(process.execPath, [process.env.TEST_COMMAND, ...args], {
    env: { ...process.env, DATABASE_URL: "", PORT: "0", ANSWER_SECONDS: "100", ...env },
  });
  const output = { stdout: "", stderr: "" };
  for (const stream of ["stdout", "stderr"]) {
    child[stream].setEncoding("utf8").on("data", (text) => (output[stream] += text));
  }
  const ended = once(child, "close").then(([status]) => ({ status, ...output }));
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await ended;
  });
  return { child, output, ended };
}

/** Gives `{ status, stdout, stderr }`. Pass `world.env` to work on a world's database. */
export const runPulse = (args, env) => startPulse(args, env).ended;

export async function servePulse(env, args = []) {
  const server = startPulse(["serve", ...args], env);
  const origin = await new Promise((resolve, reject) => {
    server.child.stdout.on("data", () => {
      const address = /at (http:\S+)\//.exec(server.output.stdout);
      if (address) resolve(address[1]);
    });
    server.ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  return { ...server, origin };
}
