export const en = {
  placeholder: "Venue or category in {{city}}",
  venues: "Venues",
  more: "Show more",
  nothing: "No venue by that name",
  nothingBody: "Check the spelling, or suggest it if it's missing from {{city}}.",
};

export const tr: typeof en = {
  placeholder: "{{city}}: mekân ya da kategori",
  venues: "Mekânlar",
  more: "Daha fazla göster",
  nothing: "Bu adda bir mekân yok",
  nothingBody: "Yazımı kontrol et. {{city}} rehberinde eksikse bize öner.",
};
