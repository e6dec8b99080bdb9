import type { Language } from "@pulse/domain/rules/languages";
import { renderPage } from "./layout";
import type { Visit } from "./visit";

const CONTENT = `
<div><h1>{{title}}</h1><p class="muted">{{description}}</p></div>
{{#maps}}
<section class="card prose">
<h2>{{name}}</h2>
<p>{{notice}}</p>
{{#terms}}<a class="plain" href="{{href}}">{{label}}</a>{{/terms}}
</section>
{{/maps}}
`;

const TERMS = {
  OpenStreetMap: [
    { label: "Open Database License", href: "https://www.openstreetmap.org/copyright" },
  ],
  "Overture Maps Foundation": [
    { label: "CDLA Permissive 2.0", href: "https://cdla.dev/permissive-2-0/" },
    { label: "overturemaps.org", href: "https://docs.overturemaps.org/attribution/" },
  ],
  "Foursquare OS Places": [
    { label: "Apache License 2.0", href: "https://www.apache.org/licenses/LICENSE-2.0" },
    { label: "NOTICE.txt", href: "https://opensource.foursquare.com/places-notice-txt/" },
  ],
};
type MapName = keyof typeof TERMS;

const WORDS: Record<Language, Record<"title" | "description" | MapName, string>> = {
  en: {
    title: "Where the data comes from",
    description:
      "Venues may come from these open maps. Pulse changes their data: it selects, joins and corrects the places, and sorts them into its own categories.",
    OpenStreetMap: "© OpenStreetMap contributors.",
    "Overture Maps Foundation":
      "Its places come from Meta, Microsoft and others. Some come from Foursquare, under the terms below.",
    "Foursquare OS Places": "© Foursquare Labs, Inc. All rights reserved.",
  },
  tr: {
    title: "Veriler nereden geliyor?",
    description:
      "Mekânlar bu açık haritalardan gelebilir. Pulse bu verileri değiştirir: mekânları seçer, birleştirir, düzeltir ve kendi kategorilerine ayırır.",
    OpenStreetMap: "© OpenStreetMap katkıcıları.",
    "Overture Maps Foundation":
      "Mekânları Meta, Microsoft ve başka kaynaklardan gelir. Bir kısmı aşağıdaki koşullarla Foursquare'den alınmıştır.",
    "Foursquare OS Places": "© Foursquare Labs, Inc. Tüm hakları saklıdır.",
  },
};

export function creditsPage(visit: Visit): string {
  const { title, description, ...notices } = WORDS[visit.language];
  const maps = Object.entries(TERMS).map(([name, terms]) => ({
    name,
    terms,
    notice: notices[name as MapName],
  }));
  return renderPage(CONTENT, visit, { title, description, maps });
}
