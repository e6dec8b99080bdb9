import { AxiosError } from "axios";
import { http } from "@/api/client";
import { watchLife } from "./device";

/**
 * Routes the app's requests to a stand-in. The stand-in's `fate(request)` decides, and may take its
 * time over, what becomes of each: "delivered", "lost", "timeout" or "answer_lost".
 */
export function plugIn(server) {
  http.defaults.adapter = async (config) => {
    const unlessKilled = watchLife();
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: JSON.parse(JSON.stringify(config.params ?? {})),
      body: config.data && JSON.parse(config.data),
      headers: { ...config.headers.normalize(false).toJSON() },
    };
    await unlessKilled();
    const fate = await server.fate(request);
    const answer = ["delivered", "answer_lost"].includes(fate) && (await server.handle(request));
    await unlessKilled();
    if (fate !== "delivered") {
      throw new AxiosError(fate, fate === "lost" ? "ERR_NETWORK" : "ETIMEDOUT", config);
    }
    return { config, status: answer.status, headers: answer.headers, data: answer.body };
  };
}
