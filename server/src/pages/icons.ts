const outlined = (shapes: string): string =>
  `<svg viewBox="0 0 20 20" fill="none" stroke="currentColor" stroke-width="1.4" stroke-linecap="round" aria-hidden="true">${shapes}</svg>`;

/** The app's mark on a grid of 100: a white pin, with the beat drawn across it in `background`. */
export const markOn = (background: string): string =>
  `<path d="M50 24a20 20 0 0120 20c0 13-12 24-18.4 31.3a2.1 2.1 0 01-3.2 0C42 68 30 57 30 44a20 20 0 0120-20z" fill="#fff"/><path d="M30 45h10l4.5-9 8 19 4.5-10h13" fill="none" stroke="${background}" stroke-width="3.4" stroke-linejoin="round"/>`;

export const ICONS = {
  mark: `<svg viewBox="12 12 76 76" aria-hidden="true">${markOn("#0a7ea4")}</svg>`,
  route: outlined(`<path d="M17 3L3 9l6.5 1.5L11 17z" stroke-linejoin="round"/>`),
  pin: outlined(
    `<path d="M10 18S4.5 12 4.5 7.5a5.5 5.5 0 0111 0C15.5 12 10 18 10 18z"/><circle cx="10" cy="7.5" r="2"/>`
  ),
  clock: outlined(`<circle cx="10" cy="10" r="8"/><path d="M10 5v5.5h4"/>`),
  globe: outlined(
    `<circle cx="10" cy="10" r="8"/><ellipse cx="10" cy="10" rx="3.5" ry="8"/><path d="M2 10h16"/>`
  ),
};
