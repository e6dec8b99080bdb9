import { LEGAL_PAGES } from "@pulse/domain/rules/links";
import type { Context } from "../services/context";
import { renderPage } from "./layout";
import { LEGAL_WORDS } from "./legal-words";
import type { Visit } from "./visit";

const SECTIONS = `
{{#sections}}
<section class="card prose">
<h2>{{heading}}</h2>
{{#text}}<p>{{text}}</p>{{/text}}
{{#points.length}}<ul>{{#points}}<li>{{.}}</li>{{/points}}</ul>{{/points.length}}
</section>
{{/sections}}
<section class="card prose">
<h2>{{legal.operator.heading}}</h2>
{{#name}}<p><strong>{{name}}</strong></p>{{/name}}
{{#email}}<p>{{contact}} <a href="mailto:{{email}}">{{email}}</a></p>{{/email}}
{{^email}}<p>{{legal.operator.unknown}}</p>{{/email}}
</section>
`;

const HEADING = `<div><h1>{{title}}</h1><p class="muted">{{description}}</p></div>`;

const NOTICE = `${HEADING}${SECTIONS}
<a class="plain" href="{{next.href}}">{{next.title}}</a>
`;

const DELETION = `${HEADING}
<section class="card prose">
<h2>{{inBrowser.heading}}</h2>
<ol>{{#inBrowser.steps}}<li>{{.}}</li>{{/inBrowser.steps}}</ol>
<a class="button" href="/app/email/delete?lang={{language}}">{{inBrowser.action}}</a>
</section>
${SECTIONS}`;

function shared({ settings }: Context, { language }: Visit) {
  const legal = LEGAL_WORDS[language];
  return { legal, name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL };
}

export function privacyPage(ctx: Context, visit: Visit): string {
  const view = shared(ctx, visit);
  const next = { href: visit.linkTo(LEGAL_PAGES.deletion), title: view.legal.deletion.title };
  return renderPage(NOTICE, visit, { ...view, ...view.legal.privacy, next });
}

export function termsPage(ctx: Context, visit: Visit): string {
  const view = shared(ctx, visit);
  const next = { href: visit.linkTo(LEGAL_PAGES.privacy), title: view.legal.privacy.title };
  return renderPage(NOTICE, visit, { ...view, ...view.legal.terms, next });
}

/** The web app does the deleting, so that the page needs no sign-in of its own. */
export function deletionPage(ctx: Context, visit: Visit): string {
  const view = shared(ctx, visit);
  return renderPage(DELETION, visit, { ...view, ...view.legal.deletion });
}
