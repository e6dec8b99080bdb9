import { creditLine } from "@pulse/domain/rules/credits";
import type { Language } from "@pulse/domain/rules/languages";
import { VIEWS } from "@pulse/domain/rules/pulse";
import { isRankingLate, whyEmpty, type Movement } from "@pulse/domain/rules/ranking";
import { DAY, HOUR } from "@pulse/domain/rules/time";
import { top10Title } from "@pulse/domain/rules/top10-title";
import { shortWhereabouts } from "@pulse/domain/rules/whereabouts";
import type { Top10Query } from "@pulse/domain/schemas/top10";
import type { Venue } from "@pulse/domain/schemas/venues";
import type { Context } from "../services/context";
import { top10Path, venuePath } from "../services/guide/links";
import { top10Of } from "../services/ranking/top10";
import { INTO_THE_APP, renderPage } from "./layout";
import type { Visit } from "./visit";
import { canDraw, type Preview } from "./preview";
import { pagePicture, settingOf } from "./setting";
import { WORDS } from "./words";

const NAMES_IN_PREVIEW = 3;

const TOP_10 = `
<div><h1>{{title}}</h1><p class="muted">{{words.notForSale}}</p></div>
<nav class="views">
{{#views}}<a href="{{href}}"{{#isShown}} aria-current="page"{{/isShown}}>{{name}}</a>{{/views}}
</nav>
{{#age}}<p class="down">{{age}}</p>{{/age}}
{{#first}}
<a class="card" href="{{href}}">
<div class="picture">{{{picture}}}</div>
<div class="caption">
<p class="kicker">{{words.top10.numberOne}}</p>
<h2>{{name}}</h2>
<p class="muted">{{where}}</p>
<p><b>{{score}}</b> Pulse{{#liked}} · {{liked}}{{/liked}}</p>
</div>
</a>
{{/first}}
{{^first}}<p class="card prose">{{description}}</p>{{/first}}
{{#rest.length}}
<ol class="card rows" start="2">
{{#rest}}
<li><a class="row" href="{{href}}">
<b class="rank">{{rank}}{{#arrow}}<small class="{{tone}}" role="img" aria-label="{{spoken}}">{{sign}}</small>{{/arrow}}</b>
<div><strong>{{name}}</strong><small>{{where}}</small></div>
<p class="figures"><b>{{score}}</b><span class="spoken"> Pulse</span>{{#liked}}<small>{{liked}}</small>{{/liked}}</p>
</a></li>
{{/rest}}
</ol>
{{/rest.length}}
${INTO_THE_APP}
<a class="plain" href="{{nearby}}">{{words.top10.nearby}}</a>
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

function ageIfLate(computedAt: string | null, now: number, language: Language): string | null {
  if (!computedAt || !isRankingLate(Date.parse(computedAt), now)) return null;
  const age = now - Date.parse(computedAt);
  const [unit, length] = age < 2 * DAY ? (["hour", HOUR] as const) : (["day", DAY] as const);
  const ago = new Intl.RelativeTimeFormat(language).format(-Math.round(age / length), unit);
  return WORDS[language].top10.late(ago);
}

async function describe(ctx: Context, query: Top10Query, language: Language) {
  const guide = await ctx.guide.current();
  const list = top10Of(guide, query);
  const pinned = list.entries.map(({ venue, rank }) => ({ ...venue, rank }));
  const setting = await settingOf(ctx, guide, query, pinned, language);
  const title = top10Title(setting.cityName, setting.categoryName, language);
  const podium = pinned.slice(0, NAMES_IN_PREVIEW);
  const action = list.venue_count > 0 ? WORDS[language].top10.vote : WORDS[language].explore;
  return { ...setting, list, title, podium, action };
}

export async function top10Page(ctx: Context, query: Top10Query, visit: Visit): Promise<string> {
  const { language } = visit;
  const { city, category } = query;
  const words = WORDS[language];
  const { list, title, podium, action, scene, credited } = await describe(ctx, query, language);
  const rowOf = (venue: Venue) => ({
    name: venue.name,
    where: shortWhereabouts(venue, language),
    href: visit.linkTo(venuePath(venue.id)),
  });
  const [first, ...rest] = list.entries.map(({ venue, rank, score, likes, skips, movement }) => ({
    ...rowOf(venue),
    rank,
    score: words.score(score),
    liked: likes + skips > 0 && words.liked(likes, likes + skips),
    arrow: query.view === "trend" ? arrowOf(movement, language) : null,
  }));
  return renderPage(TOP_10, visit, {
    title,
    description: first
      ? `${words.views[query.view]}: ${podium.map(({ rank, name }) => `${rank}. ${name}`).join(" · ")}`
      : words.top10[whyEmpty(list)],
    hasPreview: true,
    credited: [...credited, ...list.contenders.map(({ venue }) => venue)],
    app: {
      screen:
        list.venue_count > 0 ? `places-you-know?${new URLSearchParams({ city, category })}` : "",
      action,
    },
    ownScreen: `top10?${new URLSearchParams(query)}`,
    nearby: visit.linkTo("/app/browse?near=true"),
    age: ageIfLate(list.computed_at, ctx.clock.now(), language),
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
  const lines = podium.map(
    (venue) =>
      `${venue.rank}. ${canDraw(venue.name) ? venue.name : shortWhereabouts(venue, language)}`
  );
  return {
    kicker: words.views[query.view],
    heading: title,
    lines: lines.length > 0 ? lines : [action],
    scene,
    credit: creditLine(credited, language),
  };
}
