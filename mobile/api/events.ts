import type { Done } from "@pulse/domain/schemas/common";
import type { ScreenView } from "@pulse/domain/schemas/events";
import type { Client } from "./client";

export const sendScreenView = (api: Client, view: ScreenView) =>
  api.postOpenly<Done>("/events", view);
