import type { Refusal as RefusalBody } from "@pulse/domain/schemas/common";

/** A request that is turned down. Thrown inside a transaction, it also undoes that transaction. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(
    status: number,
    reason: string,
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

export const unknownVenue = (): Refusal =>
  new Refusal(404, "unknown_venue", "No listed venue has this id.");
