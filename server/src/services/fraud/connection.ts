import type { IncomingHttpHeaders } from "node:http";
import type { Connection } from "@pulse/domain/schemas/review-overview";
import { isPrivateAddress } from "../../infrastructure/network";
import type { Settings } from "../../infrastructure/settings";

interface Request {
  ip: string;
  /** The socket's address, and each forwarded one that was believed. */
  ips?: string[];
  headers: IncomingHttpHeaders;
}

/** A reviewer makes up no header, so their own request shows whether the proxies are set up right. */
export function connectionOf({ ip, ips = [ip], headers }: Request, settings: Settings): Connection {
  const trusted = settings.TRUST_PROXY ?? 0;
  const proxies = `${headers["x-forwarded-for"] ?? ""}`.split(",").filter(Boolean).length;
  const seen = { address: ip, proxies };
  if (proxies === 0 && (trusted > 0 || isPrivateAddress(ip))) {
    return { ...seen, fault: "not_forwarded" };
  }
  if (proxies >= ips.length) return { ...seen, fault: "too_few_trusted" };
  return { ...seen, fault: proxies < trusted ? "too_many_trusted" : null };
}
