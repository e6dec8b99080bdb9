import {
  deleteMe,
  fetchProfile,
  requestMerge,
  revokeSession,
  signInByCode,
  verifyCode,
} from "@/api/accounts";
import { reasonOf, type Failure, type Result } from "@/api/result";
import type { Device } from "./device";
import type { Session } from "./session";

export type CodeOutcome =
  { status: "linked" | "signed_in" } | { status: "existing_account"; merge_token: string };

/** Linking, signing in and leaving. After a failure the device is as it was. */
export function createAccount(device: Device, session: Session) {
  const user = () => session.state.getState().user!;

  async function leave(noticeKey: string): Promise<null> {
    await session.startAfresh();
    device.notify({ key: noticeKey });
    return null;
  }

  return {
    async enterCode(email: string, code: string): Promise<Result<CodeOutcome>> {
      const { api, mine } = user();
      const hasEnded = session.state.getState().status === "ended";
      if (hasEnded) return session.signIn(() => signInByCode(api, email, code));
      const wasAnonymous = mine.getState().profile?.is_anonymous;
      const result = await verifyCode(api, email, code);
      if (result.ok && result.data.status === "linked") await mine.take(result.data);
      if (result.ok || !wasAnonymous || reasonOf(result.failure) !== "code_expired") return result;

      // The code may have been used up by this very request, whose first answer was lost.
      const current = await fetchProfile(api);
      if (!current.ok || current.data.is_anonymous) return result;
      await mine.take({ profile: current.data });
      return { ok: true, data: { status: "linked" } };
    },

    async merge(mergeToken: string): Promise<Failure | null> {
      const result = await session.signIn(() => requestMerge(user().api, mergeToken));
      return result.ok ? null : result.failure;
    },

    async signOut(): Promise<Failure | null> {
      const result = await revokeSession(user().api);
      const isOver = result.ok || result.failure.kind === "unauthorized";
      return isOver ? leave("account.signOut.done") : result.failure;
    },

    async deleteMyData(): Promise<Failure | null> {
      const result = await deleteMe(user().api);
      return result.ok ? leave("account.erase.done") : result.failure;
    },
  };
}
