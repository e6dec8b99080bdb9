import { yupResolver } from "@hookform/resolvers/yup";
import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import type { CuratorList } from "@pulse/domain/schemas/curators";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { mixed, object } from "yup";
import { putCuratorList } from "@/api/curators";
import { textRule } from "@/components/saved/textRule";
import { useUser } from "@/data/hooks";
import { failureText } from "@/i18n/failureText";
import { newId } from "@/platform/ids";

type Status = CuratorList["status"];
type Content = Pick<CuratorList, "title" | "intro" | "venues">;

const BLANK: Content = { title: "", intro: "", venues: [] };

const fingerprint = ({ title, intro, venues }: Content): string =>
  JSON.stringify([title, intro, venues.map(({ id }) => id)]);

/** One list being written. Whatever the server answers, what was typed stays in the form. */
export function useCuratorForm(city: string, opened: CuratorList | undefined) {
  const { t } = useTranslation();
  const { api, device } = useUser();
  const [id] = useState(() => opened?.id ?? newId());
  const [stored, setStored] = useState<Content & { status?: Status }>(opened ?? BLANK);
  const [sending, setSending] = useState<Status | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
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

  const send = async (values: Content, status: Status) => {
    const typed = getValues();
    const venue_ids = values.venues.map((venue) => venue.id);
    setProblem(null);
    setSending(status);
    const body = { city, title: values.title, intro: values.intro, venue_ids, status };
    const result = await putCuratorList(api, id, body);
    setSending(null);
    if (!result.ok) return setProblem(failureText(result.failure));
    setStored({ ...typed, status });
    device.notify({ key: `curators.editor.stored.${status}`, tone: "success" });
  };

  return {
    control,
    intro,
    venues,
    setVenues: (changed: Venue[]) => setValue("venues", changed),
    status: stored.status ?? "draft",
    hasChanges: fingerprint({ title, intro, venues }) !== fingerprint(stored),
    /** The status that is on its way to the server. */
    sending,
    problem,
    storeAs: (status: Status) => handleSubmit((values) => send(values, status))(),
  };
}
