import { fetchExport, fetchProfile, requestMerge, signInByCode, verifyCode } from "@/api/accounts";
import { reasonOf, type Failure, type Result } from "@/api/result";
import { failureText } from "@/i18n/failureText";
import { saveJson } from "@/platform/saveFile";
import type { Device } from "./device";
import type { Session } from "./session";

export type CodeOutcome =
  { status: "linked" | "signed_in" } | { status: "existing_account"; merge_token: string };

/** Linking, signing in and leaving. After a failure the device is as it was. */
export function createAccount(device: Device, session: Session) {
  const user = () => session.state.getState().user!;

  return {
    async enterCode(email: string, code: string, mayLink: boolean): Promise<Result<CodeOutcome>> {
      const { api, mine } = user();
      const hasEnded = session.state.getState().status === "ended";
      if (hasEnded) return session.signIn(() => signInByCode(api, email, code));
      const wasAnonymous = mine.getState().profile?.is_anonymous;
      const result = await verifyCode(api, email, code, mayLink);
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

    /** Needs no connection: the token is revoked when there is one. */
    async signOut(): Promise<null> {
      await session.startAfresh();
      device.notify({ key: "account.signOut.done" });
      return null;
    },

    async exportMyData(): Promise<void> {
      const { api, sync } = user();
      await sync();
      const result = await fetchExport(api);
      if (!result.ok) {
        const values = { why: failureText(result.failure) };
        return device.notify({ key: "account.export.failed", values, tone: "error" });
      }
      await saveJson("pulse-data.json", JSON.stringify(result.data, null, 2)).catch(() =>
        device.notify({ key: "account.export.notSaved", tone: "error" })
      );
    },
  };
}
