import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { VENUE_TAGS } from "@pulse/domain/rules/tags";
import { DETAIL_LENGTHS } from "@pulse/domain/rules/venue-details";
import { useTranslation } from "react-i18next";
import { useDirectory } from "@/admin/data/directory";
import {
  choiceField,
  listField,
  optionalField,
  positionFields,
  textField,
  type Field,
} from "./fields";

export function useVenueFields(): Field[] {
  const { t } = useTranslation();
  const { categoryChoices, cityChoices } = useDirectory();
  const tags = VENUE_TAGS.map((value) => ({ value, label: t(`venue.tag.${value}`) }));
  return [
    textField("name", TEXT_LENGTHS.venueName),
    choiceField("city", cityChoices),
    choiceField("category", categoryChoices),
    ...positionFields("lat", "lng"),
    optionalField("district", TEXT_LENGTHS.district),
    ...Object.entries(DETAIL_LENGTHS).map(([name, range]) => optionalField(name, range)),
    { ...listField("tags"), choices: tags, isMultiple: true },
  ];
}
