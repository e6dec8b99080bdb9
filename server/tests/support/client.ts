import { randomUUID } from "node:crypto";

/**
 * Calls the API as one person. Each method takes a path, then the body (or, for GET and DELETE, the
 * query), then `{ from, headers }`, and gives `{ status, body, headers }`.
 */
export function clientOf(app, { token, from: usualAddress } = {}) {
  const call = async (method, url, data, { from = usualAddress, headers = {} } = {}) => {
    const response = await app.inject({
      method,
      url,
      remoteAddress: from,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      ...(["GET", "DELETE"].includes(method) ? { query: data } : { payload: data }),
    });
    const isJson = response.headers["content-type"]?.includes("json");
    const body = isJson ? response.json() : response.body;
    return {
      status: response.statusCode,
      body,
      headers: response.headers,
      raw: response.rawPayload,
    };
  };
  const verb = (method) => (url, data, options) => call(method, url, data, options);
  const [get, put, post] = ["GET", "PUT", "POST"].map(verb);
  return {
    token,
    call,
    get,
    put,
    post,
    patch: verb("PATCH"),
    delete: verb("DELETE"),
    vote: (venue, kind = "like", more = {}) =>
      put("/votes", { venue_id: venue.id, kind, action_id: randomUUID(), ...more }),
    checkIn: ({ id, lat, lng }, more = {}) =>
      post("/checkins", {
        venue_id: id,
        lat,
        lng,
        accuracy_m: 20,
        action_id: randomUUID(),
        ...more,
      }),
    me: async () => (await get("/me")).body,
    export: async () => (await get("/me/export")).body,
  };
}
