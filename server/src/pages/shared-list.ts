import { longWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Context } from "../services/context";
import { venuePath } from "../services/guide/links";
import { sharedList } from "../services/lists/sharing";
import { INTO_THE_APP, renderPage } from "./layout";
import type { Visit } from "./visit";
import { WORDS } from "./words";

const ROW = `<b class="rank">{{number}}</b><div><strong>{{name}}</strong><small>{{details}}</small></div>`;

const LIST = `
<div><p class="kicker">{{description}}</p><h1>{{title}}</h1></div>
{{#venues.length}}
<ol class="card rows">
{{#venues}}
{{#href}}<li><a class="row" href="{{href}}">${ROW}</a></li>{{/href}}
{{^href}}<li class="row muted">${ROW}</li>{{/href}}
{{/venues}}
</ol>
{{/venues.length}}
{{^venues}}<p class="card prose">{{words.sharedList.empty}}</p>{{/venues}}
<p class="muted">{{words.sharedList.invitation}}</p>
${INTO_THE_APP}
<a class="plain muted" href="{{reportLink}}">{{words.sharedList.report}}</a>
`;

export async function sharedListPage(ctx: Context, token: string, visit: Visit): Promise<string> {
  const { language } = visit;
  const words = WORDS[language].sharedList;
  const list = await sharedList(ctx, token);
  const { catalogue } = await ctx.guide.current();
  const venues = list.venues.map((venue, index) => {
    const row = { number: index + 1, name: venue.name };
    if (venue.status === "hidden") return { ...row, details: words.noLongerListed };
    const kind = catalogue.categories.find(({ slug }) => slug === venue.category);
    const where = new Set([longWhereabouts(venue, language), catalogue.city(venue.city).name]);
    const details = `${kind?.[`name_${language}`]} · ${[...where].filter(Boolean).join(", ")}`;
    return { ...row, details, href: visit.linkTo(venuePath(venue.id)) };
  });
  return renderPage(LIST, visit, {
    title: list.title,
    description: words.kind,
    isUnlisted: true,
    credited: list.venues,
    app: { screen: `shared/${token}`, action: words.open },
    reportLink: visit.linkTo(`/app/shared/${token}?report=1`),
    venues,
  });
}
