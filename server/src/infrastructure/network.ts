import ipaddr from "ipaddr.js";
import { remembered } from "./remembered";

export interface Network {
  /** An IPv4 address, or the /64 of an IPv6 one, since one subscriber holds all of that. */
  name: string;
  /** Loopback or RFC 1918. */
  isLocal: boolean;
}

/** What a proxy reports that is no address at all falls into one shared, unexempted network. */
const UNREADABLE: Network = { name: "unreadable", isLocal: false };

/** Some proxies forward `203.0.113.7:51234` or `[2001:db8::1]:51234`. */
const WITH_PORT = /^\[(?<v6>.+)\](?::\d+)?$|^(?<v4>[\d.]+):\d+$/;

function parseAddress(text: string): ipaddr.IPv4 | ipaddr.IPv6 | undefined {
  const { v6, v4 } = WITH_PORT.exec(text)?.groups ?? {};
  const address = v6 ?? v4 ?? text;
  return ipaddr.isValid(address) ? ipaddr.process(address) : undefined;
}

export const networkOf = remembered((address): Network => {
  const parsed = parseAddress(address);
  if (!parsed) return UNREADABLE;
  const range = parsed.range();
  return {
    name: parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(":") : parsed.toString(),
    isLocal: range === "loopback" || range === "private",
  };
});

/** Loopback, RFC 1918 or its IPv6 counterpart: where an operator's own proxies stand. */
export const isPrivateAddress = remembered((address): boolean => {
  const range = parseAddress(address)?.range();
  return range === "loopback" || range === "private" || range === "uniqueLocal";
});
