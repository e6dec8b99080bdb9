import { create } from "zustand";

export type NoticeTone = "info" | "success" | "error";

export interface Notice {
  id: number;
  /** An i18n key. */
  key: string;
  values?: Record<string, string | number>;
  tone: NoticeTone;
}

const MOST_AT_ONCE = 3;
let lastId = 0;

/** Oldest first. */
export const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }));

/** A notice replaces an earlier one with the same key, so that a run of refusals shows once. */
export function notify(notice: Pick<Notice, "key" | "values"> & { tone?: NoticeTone }): void {
  const added: Notice = { ...notice, tone: notice.tone ?? "info", id: ++lastId };
  useNotices.setState(({ notices }) => ({
    notices: [...notices.filter(({ key }) => key !== added.key), added].slice(-MOST_AT_ONCE),
  }));
}

export function dismissNotice(id: number): void {
  useNotices.setState(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) }));
}
