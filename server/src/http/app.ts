import { SECOND } from "@pulse/domain/rules/time";
import Fastify, { type FastifyError, type FastifyInstance } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { ROUTES } from "../routes";
import type { Context } from "../services/context";
import { Refusal } from "../services/refusal";
import { guardRoutes } from "./access";
import { ignoreBlanks } from "./blanks";
import { limitValues } from "./body-size";
import { answerInTime } from "./deadline";
import { answerError } from "./errors";
import { addHeaders } from "./headers";
import { sendLargeAnswers } from "./large-answers";
import { describeRoutes } from "./openapi";
import { addOrigin, trustProxies } from "./proxies";
import { queueByClient } from "./queues";
import { serveWebApp } from "./web-app";

/** Routes that take more, such as lists and photos, name their own limit. */
const BODY_LIMIT = 64 * 1024;
const REQUEST_TIMEOUT = 60 * SECOND;
/** How long a client may neither send nor read, beyond the time that its answer may take. */
const SILENCE = 20 * SECOND;

export async function buildApp(ctx: Context, webDir?: string): Promise<FastifyInstance> {
  const patience = ctx.settings.ANSWER_SECONDS * SECOND;
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT,
    connectionTimeout: patience + SILENCE,
    // A request that reaches a stopping server is still answered, on a connection that then closes.
    return503OnClosing: false,
    trustProxy: trustProxies(ctx.settings),
    frameworkErrors: (error, request, reply) => answerError(ctx, error, request, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  // Answers are checked against their schemas by the compiler and in the tests, not on each request.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    answerError(ctx, error, request, reply)
  );
  app.setNotFoundHandler(() => {
    throw new Refusal(404, "not_found", "There is no such route.");
  });
  if (ctx.log.isLevelEnabled("debug")) {
    app.addHook("onResponse", async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
      const ms = Math.round(elapsedTime);
      ctx.log.debug({ method, route: routeOptions.url, status: statusCode, ms }, "request");
    });
  }

  addOrigin(app, ctx.settings);
  await addHeaders(app, ctx);
  answerInTime(app, patience);
  guardRoutes(app, ctx);
  queueByClient(app);
  sendLargeAnswers(app);
  ignoreBlanks(app);
  limitValues(app);
  await describeRoutes(app);
  for (const addRoutes of ROUTES) await addRoutes(app.withTypeProvider<ZodTypeProvider>(), ctx);
  if (webDir) await serveWebApp(app, webDir);
  return app;
}
