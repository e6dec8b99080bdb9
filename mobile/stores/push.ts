import { createLocalPushGateway } from "@/services/push";
import { useOwner } from "@/services/scope";
import { notify } from "./notices";

/** A vendor's gateway would take the local one's place here. */
export const pushGateway = createLocalPushGateway();

pushGateway.onMessage(({ title, body = "" }) =>
  notify({ key: "sync.pushed", values: { title, body } })
);

// A registration belongs to one identity.
useOwner.subscribe(({ userId }, before) => {
  if (userId === before.userId) return;
  if (before.userId) void pushGateway.unregister();
  if (userId) void pushGateway.register();
});
