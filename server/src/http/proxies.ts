import type { FastifyInstance, FastifyRequest } from "fastify";
import { isPrivateAddress } from "../infrastructure/network";
import { remembered } from "../infrastructure/remembered";
import type { Settings } from "../infrastructure/settings";

declare module "fastify" {
  interface FastifyRequest {
    /** Where people reach this server, with no final slash: the start of every link it gives out. */
    readonly origin: string;
  }
}

/** Says whether a hop, counted from this server outwards, is believed about the one before it. */
export function trustProxies({ TRUST_PROXY }: Settings): (address: string, hop: number) => boolean {
  return TRUST_PROXY === undefined ? isPrivateAddress : (_, hop) => hop < TRUST_PROXY;
}

/** The headers are a client's text, so only what parses as a web origin is taken from them. */
const originOf = remembered((url) => URL.parse(url)?.origin ?? "");

const askedOrigin = ({ protocol, host }: FastifyRequest): string =>
  originOf(`${protocol === "https" ? "https" : "http"}://${host}`);

export function addOrigin(app: FastifyInstance, { PUBLIC_URL }: Settings): void {
  app.decorateRequest("origin", {
    getter() {
      return PUBLIC_URL ?? askedOrigin(this);
    },
  });
}
