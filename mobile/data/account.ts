import { SECOND } from "@pulse/domain/rules/time";
import type { EmailVerifyAnswer } from "@pulse/domain/schemas/accounts";
import type { Profile, SessionAnswer } from "@pulse/domain/schemas/profile";
import {
  deleteMe,
  fetchExport,
  fetchProfile,
  requestMerge,
  signInByCode,
  verifyCode,
} from "@/api/accounts";
import { createClient } from "@/api/client";
import { reasonOf, type Failure, type Result } from "@/api/result";
import { failureText } from "@/i18n/failureText";
import { saveJson } from "@/platform/saveFile";
import type { CodePurpose } from "./awaitedCode";
import { EXPORT_FILE, type Device } from "./device";
import type { Session } from "./session";

const SENDING_PATIENCE = 5 * SECOND;

/** Linking, signing in and leaving. After a failure the device is as it was. */
export function createAccount(device: Device, session: Session) {
  const user = () => session.state.getState().user!;

  /** Resolves to how many actions are still unsent, after a few seconds at most. */
  async function sendWaiting(): Promise<number> {
    const { sync, outbox } = user();
    if (outbox.waiting.getState().length === 0) return 0;
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, SENDING_PATIENCE);
      void sync().then(() => resolve(clearTimeout(timer)));
    });
    return outbox.waiting.getState().length;
  }

  return {
    sendWaiting,

    /** A `signed_in` answer is not yet the device's session: see `signIn` and `deleteAccount`. */
    async enterCode(
      email: string,
      code: string,
      purpose: CodePurpose
    ): Promise<Result<EmailVerifyAnswer>> {
      const { api, mine } = user();
      const hasEnded = session.state.getState().status === "ended";
      if (hasEnded || purpose === "delete") return signInByCode(api, email, code);
      const wasAnonymous = mine.getState().profile?.is_anonymous;
      const result = await verifyCode(api, email, code, purpose === "link");
      if (result.ok && result.data.status === "linked") await mine.take(result.data);
      if (result.ok || !wasAnonymous || reasonOf(result.failure) !== "code_expired") return result;

      // The code may have been used up by this very request, whose first answer was lost.
      const current = await fetchProfile(api);
      if (!current.ok || current.data.is_anonymous) return result;
      await mine.take({ profile: current.data });
      return { ok: true, data: { status: "linked", profile: current.data } };
    },

    async merge(mergeToken: string): Promise<Failure | null> {
      const result = await session.signIn(() => requestMerge(user().api, mergeToken));
      return result.ok ? null : result.failure;
    },

    /** How many unsent actions signing in to this account would drop. A guest's go along. */
    lostBySignIn({ user_id }: Profile): number {
      const { id, mine, outbox } = user();
      const areKept = id === user_id || mine.getState().profile?.is_anonymous;
      return areKept ? 0 : outbox.waiting.getState().length;
    },

    signIn: (data: SessionAnswer) => session.signIn(async () => ({ ok: true, data })),

    /** Deletes an account that a code has proved. Any other identity on the device is left alone. */
    async deleteAccount({ token, profile }: SessionAnswer): Promise<Failure | null> {
      const result = await deleteMe(createClient({ token }).impatient());
      if (!result.ok) return result.failure;
      if (profile.user_id === user().id) void session.startAfresh();
      return null;
    },

    /** Needs no connection: the token is revoked when there is one. */
    signOut(): Promise<void> {
      device.notify({ key: "account.signOut.done" });
      return session.startAfresh();
    },

    async exportMyData(): Promise<void> {
      const { api, folder } = user();
      await sendWaiting();
      const result = await fetchExport(api);
      if (!folder.isOpen) return;
      if (!result.ok) {
        const values = { why: failureText(result.failure) };
        return device.notify({ key: "account.export.failed", values, tone: "error" });
      }
      await saveJson(EXPORT_FILE, JSON.stringify(result.data, null, 2)).catch(() =>
        device.notify({ key: "account.export.notSaved", tone: "error" })
      );
    },
  };
}
