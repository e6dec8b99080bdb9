import { clientOf } from "./client";

/** Like a world's clients, but over a socket to a server that runs as its own process. */
export function clientAt(origin, token) {
  const inject = async ({ method, url, query, payload, headers }) => {
    const response = await fetch(`${origin}${url}?${new URLSearchParams(query)}`, {
      method,
      headers: { ...headers, ...(payload && { "content-type": "application/json" }) },
      body: payload && JSON.stringify(payload),
    });
    const body = await response.text();
    const json = () => JSON.parse(body);
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      body,
      json,
    };
  };
  return clientOf({ inject }, { token });
}
