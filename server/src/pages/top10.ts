import { creditLine } from "@pulse/domain/rules/credits";
import type { Language } from "@pulse/domain/rules/languages";
import { VIEWS } from "@pulse/domain/rules/pulse";
import type { Movement } from "@pulse/domain/rules/ranking";
import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Top10Query } from "@pulse/domain/schemas/top10";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { Context } from "../services/context";
import { top10Path, venuePath } from "../services/guide/links";
import { top10Of, type Top10 } from "../services/ranking/top10";
import { ICONS } from "./icons";
import { INTO_THE_APP, renderPage } from "./layout";
import type { Visit } from "./visit";
import type { Preview } from "./preview";
import { pagePicture, settingOf } from "./setting";
import { WORDS } from "./words";

const NAMES_IN_PREVIEW = 3;

const TOP_10 = `
<div><h1>{{title}}</h1><p class="muted">{{words.notForSale}}</p></div>
<nav class="views">
{{#views}}<a href="{{href}}"{{#isShown}} aria-current="page"{{/isShown}}>{{name}}</a>{{/views}}
</nav>
{{#first}}
<a class="card" href="{{href}}">
<div class="picture">{{{picture}}}</div>
<div class="caption">
<p class="kicker">{{words.top10.numberOne}}</p>
<h2>{{name}}</h2>
<p class="muted">{{where}}</p>
<small>{{fansInWords}}</small>
</div>
</a>
{{/first}}
{{^first}}<p class="card prose">{{description}}</p>{{/first}}
{{#rest.length}}
<ol class="card rows" start="2">
{{#rest}}
<li><a class="row" href="{{href}}">
<b class="rank">{{rank}}</b>
<div><strong>{{name}}</strong><small>{{where}}</small></div>
<p class="figures" aria-hidden="true">${ICONS.heart}{{fans}}{{#arrow}}<small class="{{tone}}">{{sign}}</small>{{/arrow}}</p>
<span class="spoken">{{fansInWords}}. {{arrow.spoken}}</span>
</a></li>
{{/rest}}
</ol>
{{/rest.length}}
${INTO_THE_APP}
{{#contenders.length}}
<h2>{{words.top10.contenders}}</h2>
<ul class="card rows">
{{#contenders}}
<li><a class="row" href="{{href}}"><div><strong>{{name}}</strong><small>{{where}}</small></div><small>{{voters}}</small></a></li>
{{/contenders}}
</ul>
{{/contenders.length}}
`;

function arrowOf(movement: Movement, language: Language) {
  const words = WORDS[language].top10;
  if (movement === "new") return { tone: "up", sign: words.new, spoken: words.new };
  if (movement > 0) return { tone: "up", sign: `▲ ${movement}`, spoken: words.up(movement) };
  if (movement < 0) return { tone: "down", sign: `▼ ${-movement}`, spoken: words.down(-movement) };
  return null;
}

function whyEmpty(list: Top10): "noVenues" | "quiet" | "votedDown" | "unranked" {
  if (list.venue_count === 0) return "noVenues";
  if (list.voted_down_count > 0) return "votedDown";
  return list.ranked_counts.all_time > 0 ? "quiet" : "unranked";
}

async function describe(ctx: Context, query: Top10Query, language: Language) {
  const list = top10Of(await ctx.guide.current(), query);
  const pinned = list.entries.map(({ venue, rank }) => ({ ...venue, rank }));
  const setting = await settingOf(ctx, query, pinned, language);
  const title = WORDS[language].top10.title(setting.categoryName, setting.cityName);
  const podium = pinned.slice(0, NAMES_IN_PREVIEW).map(({ rank, name }) => `${rank}. ${name}`);
  const action = list.venue_count > 0 ? WORDS[language].top10.vote : WORDS[language].explore;
  return { ...setting, list, title, podium, action };
}

export async function top10Page(ctx: Context, query: Top10Query, visit: Visit): Promise<string> {
  const { language } = visit;
  const words = WORDS[language];
  const { list, title, podium, action, scene, credited } = await describe(ctx, query, language);
  const rowOf = (venue: Venue) => ({
    name: venue.name,
    where: shortWhereabouts(venue, language),
    href: visit.linkTo(venuePath(venue.id)),
  });
  const [first, ...rest] = list.entries.map(({ venue, rank, likes, saves, movement }) => ({
    ...rowOf(venue),
    rank,
    fans: likes + saves,
    fansInWords: words.fans(likes + saves),
    arrow: query.view === "trend" ? arrowOf(movement, language) : null,
  }));
  return renderPage(TOP_10, visit, {
    title,
    description: first
      ? `${words.views[query.view]}: ${podium.join(" · ")}`
      : words.top10[whyEmpty(list)],
    hasPreview: true,
    credited: [...credited, ...list.contenders.map(({ venue }) => venue)],
    app: { screen: `top10?${new URLSearchParams(query)}`, action },
    views: VIEWS.map((view) => ({
      name: words.views[view],
      href: visit.linkTo(top10Path({ ...query, view })),
      isShown: view === query.view,
    })),
    picture: pagePicture(scene),
    first,
    rest,
    contenders: list.contenders.map(({ venue, distinct_voters }) => ({
      ...rowOf(venue),
      voters: words.top10.voters(distinct_voters),
    })),
  });
}

export async function top10Preview(
  ctx: Context,
  query: Top10Query,
  language: Language
): Promise<Preview> {
  const words = WORDS[language];
  const { title, podium, action, scene, credited } = await describe(ctx, query, language);
  return {
    kicker: words.views[query.view],
    heading: title,
    lines: podium.length > 0 ? podium : [action],
    scene,
    credit: creditLine(credited, language),
  };
}
