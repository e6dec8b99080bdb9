import Mustache from "mustache";
import type { Language } from "../services/language";
import { WORDS } from "./words";

const STYLE = `
:root { color-scheme: light dark; --page: #f2f3f5; --card: #fff; --border: #dcdfe4;
  --text: #111214; --muted: #4b5563; --link: #086a8a }
@media (prefers-color-scheme: dark) {
  :root { --page: #111214; --card: #1e2022; --border: #383b40;
    --text: #fff; --muted: #9ca3af; --link: #4cc0e6 }
}
body { margin: 0; background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.47 -apple-system, BlinkMacSystemFont, Inter, "Segoe UI", Roboto, sans-serif }
main { display: grid; gap: 12px; max-width: 448px; margin: auto; padding: 32px 16px }
h1, p, ol { margin: 0 }
h1 { font-size: 1.625rem; line-height: 1.23; font-weight: 800; letter-spacing: -0.6px }
p, small { color: var(--muted) }
small { display: block; font-size: 0.8125rem }
strong { font-weight: 600 }
ol { padding: 0; list-style: none; counter-reset: place; background: var(--card);
  border: 1px solid var(--border); border-radius: 14px }
li { display: flex; align-items: center; gap: 12px; padding: 10px 12px }
li + li { border-top: 1px solid var(--border) }
li::before { counter-increment: place; content: counter(place); min-width: 24px; flex: none;
  color: var(--link); font-weight: 700; text-align: center }
.gone, .gone::before { color: var(--muted) }
a { padding: 12px; color: var(--link); text-align: center }
.brand { color: var(--link); font-weight: 600 }
.button { border-radius: 10px; background: #0a7ea4; color: #fff; font-weight: 600;
  text-decoration: none }
`;

const LAYOUT = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta property="og:title" content="{{title}}">
<meta property="og:description" content="{{words.sharedList}}">
<link rel="icon" href="data:,">
<title>{{title}} · Pulse</title>
<style>${STYLE}</style>
</head>
<body>
<main>
<p class="brand">{{words.sharedList}}</p>
<h1>{{title}}</h1>
{{>content}}
</main>
</body>
</html>
`;

/** `content` is a Mustache template. Every value that it takes from `view` is escaped. */
export function renderPage<View extends { title: string }>(
  content: string,
  language: Language,
  view: View
): string {
  return Mustache.render(LAYOUT, { ...view, language, words: WORDS[language] }, { content });
}
