import { foldName, foldWords } from "@pulse/domain/rules/names";
import { VENUE_TAGS, type VenueTag } from "@pulse/domain/rules/tags";
import type { Field, Fields } from "./fields";

interface Evidence {
  /** A column or tag that answers yes or no. */
  field?: Field;
  /** Folded words that tell it in a name, among the cuisines or in the tags column. */
  words?: RegExp;
  /** What the tags column may call it besides, folded. */
  labels?: string[];
}

const EVIDENCE: Record<VenueTag, Evidence> = {
  turkish_coffee: { words: /\b(?:turk kahve|turkish coffee|(?:kozde|kumda|dibek) kahve)/ },
  tea: { words: /\b(?:cay(?:ci|evi|ocagi|hane)?|(?<!bubble )tea)\b/ },
  hookah: { words: /\b(?:nargile|hookah|shisha)/ },
  live_music: {
    field: "music",
    words: /\b(?:canli muzik|live music|turku (?:bar|evi)|fasil\b|jazz (?:bar|club))/,
  },
  breakfast: { words: /\b(?:kahvalti|breakfast|brunch)/ },
  vegan: { field: "vegan", words: /\bvegan/ },
  vegetarian: { field: "vegetarian", words: /\b(?:vegetarian|vejetaryen)/ },
  terrace: { words: /\b(?:terasi?|terrace|roof|rooftop)\b/ },
  outdoor_seating: { field: "seating", labels: ["bahce", "acikalan", "disaridamasa"] },
  wifi: { field: "wifi", labels: ["internet"] },
  takeaway: { field: "takeaway", labels: ["paketservis", "algotur", "gelal"] },
  wheelchair: { field: "wheelchair", labels: ["engellierisimi", "tekerleklisandalye"] },
};

/** Besides a plain yes, OpenStreetMap names the kind: outdoor_seating=garden, internet_access=wlan. */
const YES =
  /^(?:yes|true|1|evet|var|only|designated|wlan|wifi|sidewalk|garden|terrace|patio|roof|street|balcony)\b/i;

export const saysYes = (value = ""): boolean => YES.test(value);

export function tagsOf(fields: Fields): VenueTag[] {
  const words = foldWords([fields.name, fields.cuisine, fields.tags].join(" ")).join(" ");
  const listed = fields.tags?.split(/[,;|]/).map(foldName) ?? [];
  return VENUE_TAGS.filter((tag) => {
    const { field, words: telling, labels = [] } = EVIDENCE[tag];
    if (field && fields[field]) return saysYes(fields[field]);
    return (
      telling?.test(words) || listed.some((one) => one === foldName(tag) || labels.includes(one))
    );
  });
}
