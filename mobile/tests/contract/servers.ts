import { randomUUID } from "node:crypto";
import { onTestFinished } from "vitest";
import { startWorld } from "../../../server/tests/support";
import { startMailServer } from "../../../server/tests/support/mail";
import { someVenues } from "../support/fixtures";
import { createStandIn } from "../support/standIn";

const VENUES = 12;

async function real() {
  const mail = await startMailServer();
  onTestFinished(() => mail.close());
  const world = await startWorld({ env: mail.env });
  return {
    venues: await world.addVenues(VENUES, { category: "burger" }),
    now: world.clock.now,
    codeFor: mail.codeFor,
    send: (method, path, data, headers) => world.nobody.call(method, path, data, { headers }),
  };
}

function standIn() {
  const startedAt = Date.now();
  const venues = someVenues(VENUES, { category: "burger" });
  const server = createStandIn({ venues, now: () => startedAt });
  return {
    venues,
    now: server.now,
    codeFor: () => "000000",
    send(method, path, data, headers) {
      const part = ["GET", "DELETE"].includes(method) ? "query" : "body";
      return server.handle({ method, path, [part]: data, headers });
    },
  };
}

/** Starts a server with twelve burger places in İzmir, and gives a new identity's calls to it. */
const visiting = (start) => async () => {
  const server = await start();
  const { body } = await server.send("POST", "/auth/anonymous", { install_id: randomUUID() });
  const call = (route, data, headers) =>
    server.send(...route.split(" "), data, { Authorization: `Bearer ${body.token}`, ...headers });
  return {
    ...server,
    async answer(route, data) {
      const { status, body: answer } = await call(route, data);
      if (status !== 200) throw new Error(`${route} was refused: ${JSON.stringify(answer)}`);
      return answer;
    },
    async refusal(...request) {
      const { status, body: refusal } = await call(...request);
      return `${status} ${refusal.reason}`;
    },
  };
};

export const SERVERS = [
  ["the real server", visiting(real)],
  ["the stand-in", visiting(standIn)],
];
