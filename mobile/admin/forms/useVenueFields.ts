import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { VENUE_TAGS } from "@pulse/domain/rules/tags";
import { DETAIL_LENGTHS } from "@pulse/domain/rules/venue-details";
import type { Venue } from "@pulse/domain/schemas/venues";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import {
  choiceField,
  degreesField,
  listField,
  optionalField,
  textField,
  type Field,
} from "./fields";

/** For a new venue, or for editing the one given. One that has no district may stay without. */
export function useVenueFields(venue?: Venue): Field[] {
  const { t } = useTranslation();
  const { categoryChoices, cityChoices } = useDirectory();
  const tags = VENUE_TAGS.map((value) => ({ value, label: t(`venue.tag.${value}`) }));
  return [
    textField("name", TEXT_LENGTHS.venueName),
    choiceField("city", cityChoices),
    choiceField("category", categoryChoices),
    textField("district", { ...TEXT_LENGTHS.district, ...(venue?.district === "" && { min: 0 }) }),
    degreesField("lat"),
    degreesField("lng"),
    ...Object.entries(DETAIL_LENGTHS).map(([name, range]) => optionalField(name, range)),
    { ...listField("tags"), choices: tags, isMultiple: true },
  ];
}
