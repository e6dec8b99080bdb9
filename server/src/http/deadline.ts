import type { FastifyInstance, onSendHookHandler, preValidationHookHandler } from "fastify";
import { unavailable } from "../services/refusal";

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
 * Answers 503 to a request that has no answer after `patience` milliseconds, whatever it waits for.
 * Fastify's own `handlerTimeout` would also cut off uploads and downloads on a slow link.
 */
export function answerInTime(app: FastifyInstance, patience: number): void {
  app.decorateRequest("deadline");
  app.addHook("onRequest", (request, reply, done) => {
    request.deadline = setTimeout(() => {
      const isUploading = request.raw.complete === false && !request.raw.destroyed;
      if (isUploading) request.deadline!.refresh();
      else void reply.send(unavailable());
    }, patience).unref();
    done();
  });
  app.addHook("onRoute", (route) => {
    if (route.bodyLimit) route.preValidation = [startAfresh, route.preValidation ?? []].flat();
  });
  app.addHook("onSend", callOff);
}
