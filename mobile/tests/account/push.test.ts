import { createLocalPushGateway } from "@/services/push";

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
