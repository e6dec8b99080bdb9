import type { FastifyInstance, onSendHookHandler, preValidationHookHandler } from "fastify";
import { clientLeft, unavailable } from "../services/refusal";

declare module "fastify" {
  interface FastifyRequest {
    deadline: NodeJS.Timeout | undefined;
  }
}

const startAfresh: preValidationHookHandler = (request, _reply, done) => {
  request.deadline?.refresh();
  done();
};

const callOff: onSendHookHandler = (request, _reply, _payload, done) => {
  clearTimeout(request.deadline);
  done();
};

/**
 * Answers 503 to a request that has no answer after `patience` milliseconds, unless it is still
 * arriving. Fastify's own `handlerTimeout` would cut off uploads and downloads on a slow link.
 */
export function answerInTime(app: FastifyInstance, patience: number): void {
  app.decorateRequest("deadline");
  app.addHook("onRequest", (request, reply, done) => {
    request.deadline = setTimeout(() => {
      if (request.raw.socket.destroyed) void reply.send(clientLeft());
      else if (request.raw.complete === false) request.deadline!.refresh();
      else void reply.send(unavailable());
    }, patience).unref();
    done();
  });
  app.addHook("onRoute", (route) => {
    if (route.bodyLimit) route.preValidation = [startAfresh, route.preValidation ?? []].flat();
  });
  app.addHook("onSend", callOff);
}
