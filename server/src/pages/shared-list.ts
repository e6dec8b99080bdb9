import type { Context } from "../services/context";
import { readersLanguage } from "../services/language";
import { findSharedList } from "../services/lists/sharing";
import { renderPage } from "./layout";
import { WORDS } from "./words";

const LIST = `
{{#venues.length}}
<ol>
{{#venues}}
<li{{#isGone}} class="gone"{{/isGone}}><div><strong>{{name}}</strong><small>{{details}}</small></div></li>
{{/venues}}
</ol>
{{/venues.length}}
{{^venues}}<p>{{words.empty}}</p>{{/venues}}
<p>{{words.invitation}}</p>
<a class="button" href="/app/shared/{{token}}">{{words.openOnWeb}}</a>
<a href="pulse://shared/{{token}}">{{words.openOnPhone}}</a>
{{#creditsOsm}}
<a href="https://www.openstreetmap.org/copyright"><small>{{words.osmCredit}}</small></a>
{{/creditsOsm}}
`;

const GONE = `
<p>{{words.goneBody}}</p>
<a class="button" href="/app/">{{words.explore}}</a>
`;

export async function sharedListPage(
  ctx: Context,
  token: string,
  acceptLanguage: string | undefined
): Promise<{ status: number; html: string }> {
  const language = readersLanguage(acceptLanguage);
  const words = WORDS[language];
  const list = await findSharedList(ctx, token);
  if (!list) return { status: 404, html: renderPage(GONE, language, { title: words.goneTitle }) };

  const { catalogue } = await ctx.guide.current();
  const venues = list.venues.map(({ name, status, category, district, city }) => {
    const isGone = status === "hidden";
    const kind = catalogue.categories.find(({ slug }) => slug === category)?.[`name_${language}`];
    const place = [...new Set([district, catalogue.city(city).name])].filter(Boolean).join(", ");
    return { name, isGone, details: isGone ? words.noLongerListed : `${kind} · ${place}` };
  });
  const creditsOsm = list.venues.some((venue) => venue.from_osm);
  const view = { title: list.title, token, venues, creditsOsm };
  return { status: 200, html: renderPage(LIST, language, view) };
}
