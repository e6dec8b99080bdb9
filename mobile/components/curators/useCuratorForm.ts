import { yupResolver } from "@hookform/resolvers/yup";
import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { mixed, object } from "yup";
import { textRule } from "@/components/saved/textRule";
import type { Content } from "./useStoredList";

/** What the curator has typed and picked. */
export function useCuratorForm(defaultValues: Content) {
  const { t } = useTranslation();
  const { curatorTitle, curatorIntro } = TEXT_LENGTHS;
  const { control, handleSubmit, setValue, reset } = useForm({
    defaultValues,
    resolver: yupResolver(
      object({
        title: textRule(curatorTitle, t("saved.titleLength", curatorTitle)),
        intro: textRule(curatorIntro, t("curators.editor.introLength", curatorIntro)),
        venues: mixed<Venue[]>().defined(),
      })
    ),
  });
  const [title, intro, venues] = useWatch({ control, name: ["title", "intro", "venues"] });
  const setVenues = (changed: Venue[]) => setValue("venues", changed);
  return { control, handleSubmit, reset, setVenues, typed: { title, intro, venues } };
}
