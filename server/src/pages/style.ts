/** The app's tokens and parts, as LOOK.md has them. */
export const STYLE = `
:root { color-scheme: light dark; --page: #f2f3f5; --card: #fff; --well: #e4e7eb;
  --border: #dcdfe4; --text: #111214; --muted: #4b5563; --link: #086a8a; --up: #137236;
  --down: #b91c1c }
@media (prefers-color-scheme: dark) {
  :root { --page: #111214; --card: #1e2022; --well: #2c2f33; --border: #383b40; --text: #fff;
    --muted: #9ca3af; --link: #4cc0e6; --up: #4ade80; --down: #f98080 }
}
* { box-sizing: border-box; margin: 0 }
body { max-width: 480px; margin: auto; padding: 4px 16px 24px; background: var(--page);
  color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.47 -apple-system, BlinkMacSystemFont, Inter, "Segoe UI", Roboto, sans-serif }
main { display: flex; flex-direction: column; gap: 12px; margin: 4px 0 12px }
h1 { font-size: 1.625rem; line-height: 1.23; font-weight: 800; letter-spacing: -0.6px }
h2 { font-size: 1.0625rem }
small { display: block; font-size: 0.8125rem; line-height: 1.38 }
small, .muted { color: var(--muted) }
strong { font-weight: 600 }
a { color: var(--link) }
a:active { opacity: 0.7 }
header, footer { display: flex; flex-wrap: wrap; align-items: center; column-gap: 16px }
header { justify-content: space-between }
footer { justify-content: center; font-size: 0.8125rem }
header a, footer a, .plain { display: flex; align-items: center; justify-content: center; gap: 8px;
  min-height: 44px }
footer a { color: var(--muted) }
.brand { color: var(--text); font-size: 1.0625rem; font-weight: 800; text-decoration: none }
.brand svg { width: 28px; border-radius: 8px; background: #0a7ea4 }
.button { padding: 12px; border-radius: 10px; background: #0a7ea4; color: #fff; font-weight: 600;
  text-align: center; text-decoration: none }
main > .button { position: sticky; bottom: 12px }
.card { display: block; overflow: hidden; padding: 0; list-style: none; background: var(--card);
  border: 1px solid var(--border); border-radius: 14px; color: inherit; text-decoration: none }
.picture, .picture > svg { display: block; width: 100%; height: auto; aspect-ratio: 9/5;
  object-fit: cover }
.caption { display: grid; gap: 4px; padding: 12px 16px 14px }
.caption h2 { font-size: 1.5rem; line-height: 1.23; font-weight: 800; letter-spacing: -0.5px }
.kicker { color: var(--link); font-size: 0.8125rem; font-weight: 700 }
.rows > * + * { border-top: 1px solid var(--border) }
.row { display: flex; align-items: center; gap: 12px; min-height: 48px; padding: 10px 14px;
  color: inherit; text-decoration: none }
.row.link { color: var(--link) }
.row > div { flex: 1 }
.row > svg { width: 20px; flex: none; color: var(--muted) }
.rank { min-width: 28px; flex: none; font-size: 1.0625rem; text-align: center }
.rank small { font-size: 0.6875rem; white-space: nowrap }
.figures { flex: none; text-align: right }
@media (max-width: 22em) { .figures { max-width: 30% } }
.up { color: var(--up) }
.down { color: var(--down) }
.tags { display: flex; flex-wrap: wrap; gap: 0 8px }
.tags a { padding: 8px 0; text-decoration: none }
.tags b { display: block; padding: 5px 12px; border-radius: 20px; background: var(--well);
  font-size: 0.8125rem }
.views { display: flex; padding: 3px; border-radius: 12px; background: var(--well) }
.views a { flex: 1; padding: 11px; border-radius: 10px; color: var(--muted); font-weight: 600;
  text-align: center; text-decoration: none }
.views [aria-current] { background: var(--card); color: var(--text) }
.prose { display: grid; gap: 8px; padding: 14px 16px }
.prose ul, .prose ol { display: grid; gap: 6px; padding-left: 20px }
.spoken { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%) }
`;
