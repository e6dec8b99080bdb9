import { creditLine } from "@pulse/domain/rules/credits";
import { hoursInWords } from "@pulse/domain/rules/hours";
import type { Language } from "@pulse/domain/rules/languages";
import { VIEWS } from "@pulse/domain/rules/pulse";
import { directionsUrl, longWhereabouts, shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Context } from "../services/context";
import { top10Path } from "../services/guide/links";
import { ICONS } from "./icons";
import { INTO_THE_APP, renderPage } from "./layout";
import type { Visit } from "./visit";
import { canDraw, type Preview } from "./preview";
import { pagePicture, settingOf } from "./setting";
import { WORDS } from "./words";

const VENUE = `
<div class="card">
{{#photo}}<img class="picture" src="{{photo}}" alt="">{{/photo}}
{{^photo}}<div class="picture">{{{picture}}}</div>{{/photo}}
<div class="caption">
<h1>{{title}}</h1>
<p class="muted">{{kind}}</p>
<p class="tags">{{#ranks}}<a href="{{href}}"><b>{{label}}</b></a>{{/ranks}}</p>
{{#liked}}<small>{{liked}}</small>{{/liked}}
</div>
</div>
<ul class="card rows">
<li class="row">${ICONS.pin}<div>{{where}}</div></li>
<li><a class="row link" href="{{directions}}">${ICONS.route}<div>{{words.venue.directions}}</div></a></li>
{{#hours.length}}<li class="row">${ICONS.clock}<div>{{#hours}}<p>{{.}}</p>{{/hours}}</div></li>{{/hours.length}}
{{#website}}<li><a class="row link" href="{{href}}" rel="nofollow ugc">${ICONS.globe}<div>{{host}}</div></a></li>{{/website}}
</ul>
<p class="muted">{{words.venue.invitation}}</p>
${INTO_THE_APP}
`;

/** Import and the admin store no other kind, and a link is too dangerous to take on trust. */
function webLink(website: string | null): URL | null {
  const url = website && URL.canParse(website) ? new URL(website) : null;
  return url && /^https?:$/.test(url.protocol) ? url : null;
}

async function describe(ctx: Context, id: string, language: Language) {
  const words = WORDS[language];
  const guide = await ctx.guide.current();
  const venue = guide.present(guide.catalogue.listedVenue(id));
  const setting = await settingOf(ctx, guide, venue, [venue], language);
  const ranks = VIEWS.filter((view) => venue.ranks[view] !== null).map((view) => ({
    view,
    label: `#${venue.ranks[view]} ${words.views[view]}`,
  }));
  return {
    ...setting,
    venue,
    ranks,
    kind: `${setting.categoryName} · ${setting.cityName}`,
    summary: [
      shortWhereabouts(venue, language),
      ranks.map(({ label }) => label).join(" · "),
    ].filter(Boolean),
  };
}

export async function venuePage(ctx: Context, id: string, visit: Visit): Promise<string> {
  const { language } = visit;
  const words = WORDS[language].venue;
  const { venue, ranks, kind, summary, scene, cityName, credited } = await describe(
    ctx,
    id,
    language
  );
  const labels = ranks.length > 0 ? ranks : [{ view: "all_time", label: words.unranked }];
  const people = venue.likes + venue.skips;
  const website = webLink(venue.website);
  return renderPage(VENUE, visit, {
    title: venue.name,
    description: [kind, ...summary].join(" · "),
    hasPreview: true,
    credited,
    app: { screen: `venue/${venue.id}`, action: words.vote },
    photo: venue.photo_urls[0],
    picture: pagePicture(scene),
    kind,
    liked: people > 0 && WORDS[language].liked(venue.likes, people),
    ranks: labels.map(({ view, label }) => ({
      label,
      href: visit.linkTo(top10Path({ ...venue, view })),
    })),
    where: longWhereabouts(venue, language) || cityName,
    directions: directionsUrl(venue),
    hours: venue.opening_hours ? hoursInWords(venue.opening_hours, language) : [],
    website: website && { href: website.href, host: website.host.replace(/^www\./, "") },
  });
}

export async function venuePreview(ctx: Context, id: string, language: Language): Promise<Preview> {
  const { venue, kind, cityName, categoryName, summary, scene, credited } = await describe(
    ctx,
    id,
    language
  );
  const credit = creditLine(credited, language);
  const [kicker, heading] = canDraw(venue.name) ? [kind, venue.name] : [cityName, categoryName];
  return { kicker, heading, lines: summary, scene, credit };
}
