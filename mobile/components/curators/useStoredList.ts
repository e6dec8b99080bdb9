import { tidyText } from "@pulse/domain/rules/names";
import type { Done } from "@pulse/domain/schemas/common";
import type { CuratorList, CuratorListAnswer } from "@pulse/domain/schemas/curators";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import {
  deleteCuratorList,
  fetchMyCuratorLists,
  putCuratorList,
  unpublishCuratorList,
} from "@/api/curators";
import { dataOf, reasonOf, type RequestFailed, type Result } from "@/api/result";
import { useUser } from "@/data/hooks";
import { newId } from "@/platform/ids";

export type Content = Pick<CuratorList, "title" | "intro" | "venues">;
type Sent = Content & Pick<CuratorList, "status">;
type Write =
  { type: CuratorList["status"]; content: Content } | { type: "unpublish" } | { type: "delete" };

const BLANK: Sent = { title: "", intro: "", venues: [], status: "draft" };

export const fingerprint = ({ title, intro, venues }: Content): string =>
  JSON.stringify([tidyText(title), tidyText(intro), venues.map(({ id }) => id)]);

const isSame = (a: Sent, b: Sent): boolean =>
  a.status === b.status && fingerprint(a) === fingerprint(b);

/** The server's copy of the list in the editor, as last heard, and the writes that change it. */
export function useStoredList(city: string, opened: CuratorList | undefined) {
  const { api, device } = useUser();
  const [id] = useState(() => opened?.id ?? newId());
  const [list, setList] = useState(opened);
  /** What this editor may have left on the server: the last answer, and whatever it sent since. */
  const [own, setOwn] = useState<Sent[]>([opened ?? BLANK]);
  const isOwn = (copy: CuratorList) => own.some((sent) => isSame(sent, copy));
  const stored = list ?? BLANK;

  async function readBack(): Promise<CuratorList | undefined> {
    const present = dataOf(await fetchMyCuratorLists(api.impatient())).lists.find(
      (one) => one.id === id
    );
    setList(present);
    return present;
  }

  function send(
    write: Write,
    base_version: string | undefined
  ): Promise<Result<Partial<CuratorListAnswer & Done>>> {
    if (write.type === "delete") return deleteCuratorList(api, id);
    if (write.type === "unpublish") return unpublishCuratorList(api, id);
    const { title, intro, venues } = write.content;
    const venue_ids = venues.map((venue) => venue.id);
    return putCuratorList(api, id, {
      city,
      title,
      intro,
      venue_ids,
      status: write.type,
      base_version,
    });
  }

  /** A write whose answer was lost may have arrived, so after a failure the list itself must tell. */
  async function perform(write: Write): Promise<CuratorList | undefined> {
    const goal: Sent =
      "content" in write
        ? { ...write.content, status: write.type }
        : { ...stored, status: "draft" };
    setOwn([...own, goal]);
    const result = await send(write, list?.version);
    if (result.ok) return result.data.list;
    const present = await readBack().catch(() => dataOf<never>(result));
    const isDone = write.type === "delete" ? !present : present && isSame(present, goal);
    if (isDone && result.failure.kind !== "refused") return present;
    const isBehindOwn =
      reasonOf(result.failure) === "changed_meanwhile" && present && isOwn(present);
    return dataOf(isBehindOwn ? await send(write, present.version) : result).list;
  }

  const mutation = useMutation<CuratorList | undefined, RequestFailed, Write>({
    mutationFn: perform,
    onSuccess(present, write) {
      setList(present);
      // Unpublishing takes no heed of versions, so its answer may hold another device's words.
      setOwn([write.type === "unpublish" ? { ...stored, status: "draft" } : (present ?? BLANK)]);
      device.notify({ key: `curators.editor.done.${write.type}`, tone: "success" });
    },
  });

  const { title, intro, venues, status } = stored;
  return {
    list,
    status,
    content: { title, intro, venues },
    write: mutation.mutate,
    sending: mutation.isPending ? mutation.variables.type : null,
    failure: mutation.error?.failure,
    isDeleted: mutation.isSuccess && !list,
    isChangedElsewhere: list !== undefined && !isOwn(list),
    /** Lets the next write replace what was changed elsewhere. */
    acknowledge(): void {
      setOwn([stored]);
      mutation.reset();
    },
  };
}
