export const en = {
  undo: "Undo",
  details: "Venue details",
  hint: "Swipe right to like, left if it's not for you, up to save. Haven't been? Swipe down.",
  news: "Your pick {{name}} is now #{{rank}} in {{category}}",
  toDuel_one: "{{count}} vote to a duel",
  toDuel_other: "{{count}} votes to a duel",
  seeAll: "See the full list",
  finished: "You've seen every venue here. Try another category or suggest a place.",
  next: "Next: {{category}}",
  earned: "+{{points}}",
  total: "Total {{total}}",
};

export const tr: typeof en = {
  undo: "Geri al",
  details: "Mekân ayrıntıları",
  hint: "Beğendiysen sağa, beğenmediysen sola, kaydetmek için yukarı, gitmediysen aşağı kaydır.",
  news: "Beğendiğin {{name}}, {{category}} listesine {{rank}}. sıradan girdi",
  toDuel_one: "Düelloya {{count}} oy",
  toDuel_other: "Düelloya {{count}} oy",
  seeAll: "Tüm listeyi gör",
  finished: "Buradaki tüm mekânları gördün. Başka bir kategori dene ya da bir mekân öner.",
  next: "Sıradaki: {{category}}",
  earned: "+{{points}}",
  total: "Toplam {{total}}",
};
