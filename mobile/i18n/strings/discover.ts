export const en = {
  undo: "Undo",
  details: "Venue details",
  stamp: { like: "LIKE", skip: "SKIP", save: "SAVE" },
  hint: "Swipe right to like, left to skip, up to save",
  finished: "You've seen every venue here. Try another category or suggest a place.",
  next: "Next: {{category}}",
  earned: "+{{points}}",
  total: "Total {{total}}",
};

export const tr: typeof en = {
  undo: "Geri al",
  details: "Mekân ayrıntıları",
  stamp: { like: "BEĞEN", skip: "GEÇ", save: "KAYDET" },
  hint: "Beğenmek için sağa, geçmek için sola, kaydetmek için yukarı kaydır",
  finished: "Buradaki tüm mekânları gördün. Başka bir kategori dene ya da bir mekân öner.",
  next: "Sıradaki: {{category}}",
  earned: "+{{points}}",
  total: "Toplam {{total}}",
};
