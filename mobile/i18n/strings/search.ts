export const en = {
  placeholder: "Venue or category in {{city}}",
  venues: "Venues",
  more: "Show more",
  suggest: "Suggest “{{name}}”",
  notHere: "Not here? Suggest it",
  nothing: "No venue by that name",
  nothingBody: "Check the spelling, or suggest it if it's missing from {{city}}.",
};

export const tr: typeof en = {
  placeholder: "{{city}}: mekân ya da kategori",
  venues: "Mekânlar",
  more: "Daha fazla göster",
  suggest: "Öner: “{{name}}”",
  notHere: "Aradığın yok mu? Öner",
  nothing: "Bu adda bir mekân yok",
  nothingBody: "Yazımı kontrol et. {{city}} rehberinde eksikse bize öner.",
};
