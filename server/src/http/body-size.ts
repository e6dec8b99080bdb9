import type { FastifyInstance } from "fastify";
import { Refusal } from "../services/refusal";

/** More than any body within its limit in bytes can rightly hold. */
const MAX_VALUES = 8000;

function hasTooManyValues(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value !== "object" || value === null) continue;
    for (const part of Object.values(value)) if (values.push(part) > MAX_VALUES) return true;
  }
  return false;
}

/** Validation words a fault for every bad value, and a small body has room for 100,000 of them. */
export function limitValues(app: FastifyInstance): void {
  app.addHook("preValidation", ({ body }, _reply, done) => {
    if (Buffer.isBuffer(body) || !hasTooManyValues(body)) return done();
    done(new Refusal(400, "invalid_request", `body: must hold at most ${MAX_VALUES} values`));
  });
}
