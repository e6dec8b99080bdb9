import { once } from "node:events";
import { createServer } from "node:http";
import { expect, it, onTestFinished } from "vitest";
import { startWorld } from "../support";

const STOPS = "38.43,27.14;38.44,27.14;38.44,27.15";
const STRAIGHT = {
  kind: "straight",
  points: [
    { lat: 38.43, lng: 27.14 },
    { lat: 38.44, lng: 27.14 },
    { lat: 38.44, lng: 27.15 },
  ],
  distance_m: 1983,
};

const routeThrough = (coordinates, distance = 2310.6) => ({
  code: "Ok",
  routes: [{ distance, duration: 1700, legs: [], geometry: { type: "LineString", coordinates } }],
  waypoints: [],
});
const answering = (status, body) => (response) =>
  response.writeHead(status).end(typeof body === "string" ? body : JSON.stringify(body));

async function startWithRouter(answer) {
  const asked = [];
  const router = createServer((request, response) => {
    asked.push(request.url);
    answer(response);
  }).listen(0, "127.0.0.1");
  await once(router, "listening");
  const stop = () => router.close().closeAllConnections();
  onTestFinished(stop);
  const ROUTER_URL = `http://127.0.0.1:${router.address().port}/osrm/`;
  const world = await startWorld({ env: { ROUTER_URL } });
  const me = await world.visitor();
  return { world, asked, stop, walk: async () => (await me.get("/route", { stops: STOPS })).body };
}

it("gives straight lines when no router is set", async () => {
  const me = await (await startWorld()).visitor();
  expect((await me.get(`/route?stops=${STOPS}`)).body).toEqual(STRAIGHT);
});

it("asks the router in longitude, latitude, and turns its answer back", async () => {
  const line = [
    [27.1401, 38.4301],
    [27.1499, 38.4399],
  ];
  const { asked, walk } = await startWithRouter(answering(200, routeThrough(line)));
  expect(await walk()).toEqual({
    kind: "walking",
    points: [
      { lat: 38.4301, lng: 27.1401 },
      { lat: 38.4399, lng: 27.1499 },
    ],
    distance_m: 2311,
  });
  expect(asked).toEqual([
    "/osrm/route/v1/foot/27.140000,38.430000;27.140000,38.440000;27.150000,38.440000" +
      "?overview=full&geometries=geojson&radiuses=300;300;300",
  ]);
});

const HERE = [27.14, 38.43];

it.each([
  ["finds no route", answering(400, { code: "NoRoute", message: "Impossible route" })],
  ["finds no street", answering(400, { code: "NoSegment", message: "near 27.14,38.43" })],
  ["is rate-limited by a proxy", answering(429, "<h1>Too Many Requests</h1>")],
  ["answers with a web page", answering(200, "38.43 <html>")],
  ["answers with no routes", answering(200, { code: "Ok", routes: [] })],
  ["encodes its line", answering(200, { code: "Ok", routes: [{ distance: 9, geometry: "_p~i" }] })],
  ["leaves the globe", answering(200, routeThrough([HERE, [27.14, 138.43]]))],
  ["gives no distance", answering(200, routeThrough([HERE, HERE], null))],
  ["redirects", (response) => response.writeHead(302, { location: "/elsewhere" }).end()],
  ["hangs up", (response) => response.destroy()],
  ["stalls in mid-answer", (response) => response.writeHead(200).write('{"code":')],
])("gives straight lines, and logs no position, when the router %s", async (_, answer) => {
  const { world, asked, walk } = await startWithRouter(answer);
  expect(await walk()).toEqual(STRAIGHT);
  expect(asked).toHaveLength(1);
  const warnings = world.logs.filter((line) => line.includes("the router gave no route"));
  expect(warnings).toHaveLength(1);
  expect(JSON.stringify({ ...JSON.parse(warnings[0]), time: 0 })).not.toMatch(/38\.4|27\.1/);
});

it("gives straight lines when the router is down", async () => {
  const { stop, walk } = await startWithRouter();
  stop();
  expect(await walk()).toEqual(STRAIGHT);
});

it("takes 2 to 10 stops on the globe", async () => {
  const me = await (await startWorld()).visitor();
  const statusOf = async (stops) => (await me.get("/route", { stops })).status;
  const repeated = (count) => Array(count).fill("38.43,-27").join(";");
  expect(await Promise.all([1, 2, 10, 11].map(repeated).map(statusOf))).toEqual([
    400, 200, 200, 400,
  ]);
  for (const bad of ["91,0", "0,181", ",", "1,2,3", "NaN,1", ""]) {
    expect(await statusOf(`38.43,27.14;${bad}`)).toBe(400);
  }
});
