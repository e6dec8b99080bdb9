import { SECOND } from "@pulse/domain/rules/time";
import type { Profile } from "@pulse/domain/schemas/profile";
import { requestCode, revokeSession, signInByCode } from "@/api/accounts";
import { createClient } from "@/api/client";
import { reasonOf, type Failure } from "@/api/result";
import type { Device } from "@/data/device";
import { storedState } from "@/data/storedState";

interface Session {
  token: string | null;
  reviewer: Pick<Profile, "user_id" | "email"> | null;
  /** The server has refused the token. The page stays as it is while the reviewer signs in again. */
  hasEnded: boolean;
  /** Tokens that were given up, and that the server has not yet been told of. */
  unrevoked: string[];
}

const NAME = "admin-session";
const SIGNED_OUT = { token: null, reviewer: null, hasEnded: false };
const REVOKE_INTERVAL = 30 * SECOND;

/** Kept apart from the app's identity, which the same browser may also hold. */
export function createSession({ folder }: Device) {
  const state = storedState<Session>(folder, NAME, { ...SIGNED_OUT, unrevoked: [] });
  const nobody = createClient({});

  async function revokeGivenUp(): Promise<void> {
    for (const token of state.getState().unrevoked) {
      const result = await revokeSession(createClient({ token }));
      if (!result.ok && result.failure.kind !== "unauthorized") return;
      state.setState(({ unrevoked }) => ({ unrevoked: unrevoked.filter((one) => one !== token) }));
    }
  }

  function giveUp(token: string | null, change: Partial<Session> = {}): void {
    state.setState(({ unrevoked }) => ({ ...change, unrevoked: unrevoked.concat(token ?? []) }));
    void revokeGivenUp();
  }

  return {
    state,
    requestCode: (email: string) => requestCode(nobody, email),

    async signIn(email: string, code: string): Promise<Failure | "signed_in" | "not_a_reviewer"> {
      const result = await signInByCode(nobody, email, code);
      if (!result.ok) {
        return reasonOf(result.failure) === "no_account" ? "not_a_reviewer" : result.failure;
      }
      const { token, profile } = result.data;
      if (profile.role !== "reviewer") {
        giveUp(token);
        return "not_a_reviewer";
      }
      const reviewer = { user_id: profile.user_id, email: profile.email };
      giveUp(state.getState().token, { token, reviewer, hasEnded: false });
      return "signed_in";
    },

    signOut: (): void => giveUp(state.getState().token, SIGNED_OUT),

    end(token: string | undefined): void {
      if (token === state.getState().token) state.setState({ hasEnded: true });
    },

    /** Runs for as long as the page is open. */
    async start(): Promise<void> {
      await state.load();
      // Another tab has signed in or out.
      addEventListener("storage", ({ key }) => key?.endsWith(NAME) && state.load());
      addEventListener("online", revokeGivenUp);
      setInterval(revokeGivenUp, REVOKE_INTERVAL);
      void revokeGivenUp();
    },
  };
}
