import type { ScreenName } from "@pulse/domain/rules/screens";
import { sendScreenView } from "@/api/events";
import { newId } from "./ids";

/** New at each start of the app, and never stored. */
let sessionId: string | undefined;

/** Takes the route's name alone, since its parameters name venues and lists. A lost view is dropped. */
export function reportScreen(screen: string): void {
  sessionId ??= newId();
  void sendScreenView({ screen: screen as ScreenName, session_id: sessionId });
}
