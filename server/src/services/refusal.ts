import type { Reason, Refusal as RefusalBody } from "@pulse/domain/schemas/refusals";
import type { Role } from "@pulse/domain/schemas/profile";

/** A request that is turned down. Thrown inside a transaction, it also undoes that transaction. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(
    status: number,
    reason: Reason,
    message: string,
    details: Omit<RefusalBody, "reason" | "message"> = {}
  ) {
    super(message);
    this.status = status;
    this.body = { reason, message, ...details };
  }
}

export const unauthorized = (): Refusal =>
  new Refusal(401, "unauthorized", "This needs a valid session token.");

export const forbidden = (role: Role): Refusal =>
  new Refusal(403, "forbidden", `Only a ${role} may do this.`);

export const unknownVenue = (): Refusal =>
  new Refusal(404, "unknown_venue", "No listed venue has this id.");

export const unavailable = (): Refusal =>
  new Refusal(503, "unavailable", "The service is unavailable. Try again shortly.");

/** Nobody hears it. It ends the request without counting as the server's fault. */
export const clientLeft = (): Refusal =>
  new Refusal(408, "invalid_request", "The connection was closed.");
