const BROWSER = { accept: "text/html,*/*;q=0.8" };

/** Opens a path or a whole URL as a browser would, following redirects. */
export async function open(world, link, headers = {}) {
  const url = link.replace(/^https?:\/\/[^/]+/, "");
  const answer = await world.nobody.get(url, undefined, { headers: { ...BROWSER, ...headers } });
  return answer.headers.location ? open(world, answer.headers.location, headers) : answer;
}

export const previewTag = (html, name) =>
  new RegExp(`property="og:${name}" content="([^"]*)"`).exec(html)?.[1];

/** What a reader sees. */
export const textOf = (html) =>
  /<body>.*/s
    .exec(html)[0]
    .replace(/<svg.*?<\/svg>/gs, "")
    .replace(/(\s|<[^>]*>)+/g, " ");
