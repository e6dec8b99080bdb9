import { SHARED_PAGES } from "@pulse/domain/rules/links";
import { renderPage } from "./layout";
import type { Visit } from "./visit";
import { WORDS } from "./words";

const FAILURE = `
<div class="card prose"><h1>{{title}}</h1><p class="muted">{{description}}</p></div>
<a class="button" href="{{links.home}}">{{words.explore}}</a>
`;

export const isDeadLink = (status: number): boolean => status < 500 && status !== 429;

export function failurePage(status: number, visit: Visit): string {
  const { busy, deadLink, unshared } = WORDS[visit.language].failures;
  const dead = visit.path.startsWith(SHARED_PAGES.list) ? unshared : deadLink;
  return renderPage(FAILURE, visit, { ...(isDeadLink(status) ? dead : busy), isUnlisted: true });
}
