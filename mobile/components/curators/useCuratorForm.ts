import { yupResolver } from "@hookform/resolvers/yup";
import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { tidyText } from "@pulse/domain/rules/names";
import type { CuratorList } from "@pulse/domain/schemas/curators";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { mixed, object } from "yup";
import { deleteCuratorList, putCuratorList, unpublishCuratorList } from "@/api/curators";
import type { Failure, Result } from "@/api/result";
import { textRule } from "@/components/saved/textRule";
import { useUser } from "@/data/hooks";
import { newId } from "@/platform/ids";

type Status = CuratorList["status"];
type Content = Pick<CuratorList, "title" | "intro" | "venues">;

const BLANK: Content = { title: "", intro: "", venues: [] };

const fingerprint = ({ title, intro, venues }: Content): string =>
  JSON.stringify([tidyText(title), tidyText(intro), venues.map(({ id }) => id)]);

/** One list being written. Whatever the server answers, what was typed stays in the form. */
export function useCuratorForm(city: string, opened: CuratorList | undefined) {
  const { t } = useTranslation();
  const { api, device } = useUser();
  const [id] = useState(() => opened?.id ?? newId());
  const [stored, setStored] = useState<Content & Partial<CuratorList>>(opened ?? BLANK);
  const [sending, setSending] = useState<Status | "deleted" | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const { curatorTitle, curatorIntro } = TEXT_LENGTHS;
  const { control, handleSubmit, setValue, getValues } = useForm({
    defaultValues: { title: stored.title, intro: stored.intro, venues: stored.venues },
    resolver: yupResolver(
      object({
        title: textRule(curatorTitle, t("saved.titleLength", curatorTitle)),
        intro: textRule(curatorIntro, t("curators.editor.introLength", curatorIntro)),
        venues: mixed<Venue[]>().defined(),
      })
    ),
  });
  const [title, intro, venues] = useWatch({ control, name: ["title", "intro", "venues"] });

  const hasChanges = fingerprint({ title, intro, venues }) !== fingerprint(stored);

  async function attempt<T>(goal: typeof sending, request: Promise<Result<T>>): Promise<T | null> {
    setFailure(null);
    setSending(goal);
    const result = await request;
    setSending(null);
    if (!result.ok) setFailure(result.failure);
    return result.ok ? result.data : null;
  }

  async function store(values: Content, status: Status): Promise<void> {
    const typed = getValues();
    const content = {
      title: values.title,
      intro: values.intro,
      venue_ids: values.venues.map((venue) => venue.id),
    };
    const body = { ...content, city, status, base_version: stored.version };
    const answer = await attempt(status, putCuratorList(api, id, body));
    if (!answer) return;
    setStored({ ...typed, status, version: answer.list.version });
    device.notify({ key: `curators.editor.stored.${status}`, tone: "success" });
  }

  /** Takes the list down as it is stored, whatever state the form is in. */
  async function unpublish(): Promise<void> {
    const list = (await attempt("draft", unpublishCuratorList(api, id)))?.list;
    if (!list) return;
    // If it has been edited elsewhere, the old version stays, so that saving this form is refused.
    const isAsKnown = fingerprint(list) === fingerprint(stored);
    setStored({ ...stored, status: "draft", version: isAsKnown ? list.version : stored.version });
    device.notify({ key: `curators.editor.${hasChanges ? "unpublished" : "takenDown"}` });
  }

  async function remove(): Promise<void> {
    if (!(await attempt("deleted", deleteCuratorList(api, id)))) return;
    setIsDeleted(true);
    device.notify({ key: "curators.editor.deleted" });
  }

  return {
    control,
    intro,
    venues,
    setVenues: (changed: Venue[]) => setValue("venues", changed),
    status: stored.status ?? "draft",
    isStored: stored.version !== undefined,
    id,
    isDeleted,
    hasChanges: hasChanges && !isDeleted,
    /** The status that is on its way to the server. */
    sending,
    failure,
    unpublish,
    remove,
    storeAs: (status: Status) => handleSubmit((values) => store(values, status))(),
  };
}
