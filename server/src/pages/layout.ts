import { creditLine, type Credited } from "@pulse/domain/rules/credits";
import { LEGAL_PAGES } from "@pulse/domain/rules/links";
import Mustache from "mustache";
import { ICONS } from "./icons";
import { STYLE } from "./style";
import type { Visit } from "./visit";
import { WORDS } from "./words";

export interface Page {
  title: string;
  /** For link previews and search engines. */
  description: string;
  /** Whether the path, followed by `PREVIEW_FILE`, gives a picture. */
  hasPreview?: boolean;
  isUnlisted?: boolean;
  /** What the page shows that may be owed a credit. */
  credited?: readonly Credited[];
  /** The screen of the app that the page leads to, and the words on the button. */
  app?: { screen: string; action: string };
  /** The screen that shows what the page does, if the button leads to another. */
  ownScreen?: string;
}

export const PREVIEW_FILE = "/preview.png";
export const PREVIEW_SIZE = { width: 1200, height: 630 };

const LAYOUT = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · Pulse</title>
<meta name="description" content="{{description}}">
<meta property="og:site_name" content="Pulse">
<meta property="og:type" content="website">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{description}}">
{{#isUnlisted}}<meta name="robots" content="noindex, nofollow">{{/isUnlisted}}
{{^isUnlisted}}<meta property="og:url" content="{{origin}}{{links.self}}">{{/isUnlisted}}
{{#hasPreview}}
<meta property="og:image" content="{{origin}}{{path}}${PREVIEW_FILE}?lang={{language}}">
<meta property="og:image:width" content="${PREVIEW_SIZE.width}">
<meta property="og:image:height" content="${PREVIEW_SIZE.height}">
<meta name="twitter:card" content="summary_large_image">
{{/hasPreview}}
<link rel="icon" href="/app/favicon.png">
<style>${STYLE}</style>
</head>
<body>
<header>
<a class="brand" href="{{links.home}}">${ICONS.mark}Pulse</a>
{{#words.otherLanguage}}<a href="?lang={{code}}" lang="{{code}}">{{name}}</a>{{/words.otherLanguage}}
</header>
<main>
{{>content}}
</main>
<footer>
{{#credit}}<a href="${LEGAL_PAGES.credits}?lang={{language}}">{{credit}}</a>{{/credit}}
<a href="${LEGAL_PAGES.privacy}?lang={{language}}">{{words.privacy}}</a>
</footer>
</body>
</html>
`;

/** The ways into the app, for a page to put where they suit it. */
export const INTO_THE_APP = `
<a class="button" href="{{links.app}}">{{app.action}}</a>
<a class="plain" href="{{links.phone}}">{{words.openOnPhone}}</a>
`;

/** Mustache would also escape "/" and "=", which some link previewers do not read back. */
const escape = (value: unknown): string =>
  Mustache.escape(String(value)).replaceAll("&#x2F;", "/").replaceAll("&#x3D;", "=");

/** Fills in a Mustache template of HTML or SVG. Values in double braces are escaped. */
export function fill(template: string, view: object, partials?: Record<string, string>): string {
  return Mustache.render(template, view, partials, { escape });
}

export function renderPage<View extends Page>(content: string, visit: Visit, view: View): string {
  const credit = creditLine(view.credited ?? [], visit.language);
  const links = {
    self: visit.linkTo(visit.path),
    home: visit.linkTo("/app/"),
    app: view.app && visit.linkTo(`/app/${view.app.screen}`),
    phone: view.app && `pulse://${view.ownScreen ?? view.app.screen}`,
  };
  return fill(
    LAYOUT,
    { ...view, ...visit, links, credit, words: WORDS[visit.language] },
    { content }
  );
}
