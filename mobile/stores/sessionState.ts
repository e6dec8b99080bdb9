import type { Profile } from "@pulse/domain/schemas/profile";
import { create } from "zustand";
import { useOutbox } from "@/services/outbox";
import { announceLevel } from "./announcements";
import { confirmedProfile, expectedProfile } from "./profile";

export type SessionStatus =
  | "loading"
  /** There is no identity yet, and the server cannot be reached for one. */
  | "offline"
  /** The app has an identity. It stays ready when the connection goes. */
  | "ready"
  /** The server no longer knows the token. Nothing is cleared until the user has chosen. */
  | "expired";

export interface Session {
  status: SessionStatus;
  /** With the points of queued actions already counted. */
  profile: Profile | null;
  isSample: boolean;
  /** How many actions wait in the outbox. */
  waiting: number;
}

export const useSession = create<Session>(() => ({
  status: "loading",
  profile: null,
  isSample: false,
  waiting: 0,
}));

function project(): void {
  const profile = expectedProfile();
  const { status, profile: shown } = useSession.getState();
  useSession.setState({
    profile: JSON.stringify(profile) === JSON.stringify(shown) ? shown : profile,
    waiting: useOutbox.getState().actions.length,
  });
  if (profile && status !== "loading") announceLevel(profile);
}

confirmedProfile.subscribe(project);
useOutbox.subscribe(project);

export function setStatus(status: SessionStatus): void {
  useSession.setState({ status });
  project();
}
