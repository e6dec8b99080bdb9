import ipaddr from "ipaddr.js";

export interface Network {
  /** An IPv4 address, or the /64 of an IPv6 one, since one subscriber holds all of that. */
  name: string;
  /** Loopback or RFC 1918. */
  isLocal: boolean;
}

/** What a proxy reports that is no address at all falls into one shared, unexempted network. */
const UNREADABLE: Network = { name: "unreadable", isLocal: false };

export function networkOf(address: string): Network {
  if (!ipaddr.isValid(address)) return UNREADABLE;
  const parsed = ipaddr.process(address);
  const range = parsed.range();
  return {
    name: parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(":") : parsed.toString(),
    isLocal: range === "loopback" || range === "private",
  };
}
