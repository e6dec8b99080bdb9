import { createLocalPushGateway } from "@/platform/push";
import { restartApp } from "../support/restart";
import { createStandIn } from "../support/standIn";

test("the local gateway delivers by hand, while registered, to those who still listen", async () => {
  const gateway = createLocalPushGateway();
  const heard = { stays: [], leaves: [] };
  gateway.onMessage(({ title }) => heard.stays.push(title));
  const leave = gateway.onMessage(({ title }) => heard.leaves.push(title));

  gateway.emit({ title: "too early" });
  await gateway.register();
  gateway.emit({ title: "first" });
  leave();
  gateway.emit({ title: "second" });
  await gateway.unregister();
  gateway.emit({ title: "too late" });
  expect(heard).toEqual({ stays: ["first", "second"], leaves: ["first"] });
});

test("the app shows a message while it has an identity, and none after sign-out", async () => {
  const server = createStandIn();
  const app = await restartApp(server);
  app.push.emit({ title: "New Top 10", body: "Burgers in İzmir" });
  server.fate = () => "lost";
  await app.session.startAfresh();
  app.push.emit({ title: "Too late" });
  expect(app.said).toEqual(["New Top 10\nBurgers in İzmir"]);
});
