import { deleteMe, requestMerge, revokeSession, signInByCode, verifyCode } from "@/api/accounts";
import { reasonOf, type Failure, type Result } from "@/api/client";
import { fetchProfile } from "@/api/me";
import { useLists } from "./lists";
import { notify } from "./notices";
import {
  adoptSession,
  flushOutbox,
  mergeSession,
  setProfile,
  startAfresh,
  useSession,
} from "./session";

/** Gives way to queued votes, whose answers bring the profile and may overtake this one. */
export async function refreshProfile(): Promise<void> {
  const { profile: before, waiting } = useSession.getState();
  if (before && waiting > 0) return;
  const result = await fetchProfile();
  if (result.ok && useSession.getState().profile === before) setProfile(result.data);
}

export type CodeOutcome =
  { status: "linked" | "signed_in" } | { status: "existing_account"; merge_token: string };

export async function enterCode(email: string, code: string): Promise<Result<CodeOutcome>> {
  if (useSession.getState().status === "expired") {
    const result = await signInByCode(email, code);
    if (result.ok) await adoptSession(result.data);
    return result;
  }
  const wasAnonymous = useSession.getState().profile?.is_anonymous;
  const result = await verifyCode(email, code);
  if (result.ok && result.data.status === "linked") setProfile(result.data.profile);
  if (result.ok || !wasAnonymous || reasonOf(result.failure) !== "code_expired") return result;

  // The code may have been used up by this very request, whose first answer was lost.
  const current = await fetchProfile();
  if (!current.ok || current.data.is_anonymous) return result;
  setProfile(current.data);
  return { ok: true, data: { status: "linked" } };
}

/** Sends all that waits on the device. Resolves to how many votes and list edits still do. */
export async function sendUnsent(): Promise<number> {
  return (await flushOutbox()) + useLists.getState().unsent;
}

// Each of these resolves to its failure, or to null. After a failure the device is as it was.

export async function mergeIntoAccount(mergeToken: string): Promise<Failure | null> {
  const result = await mergeSession(() => requestMerge(mergeToken));
  return result.ok ? null : result.failure;
}

export async function signOut(): Promise<Failure | null> {
  const result = await revokeSession();
  if (!result.ok && result.failure.kind !== "unauthorized") return result.failure;
  await startAfresh();
  notify({ key: "account.signOut.done" });
  return null;
}

export async function deleteMyData(): Promise<Failure | null> {
  const result = await deleteMe();
  if (!result.ok) return result.failure;
  await startAfresh();
  notify({ key: "account.erase.done" });
  return null;
}
