export const en = {
  title: "Categories",
  all: "All",
  needsVotes: "Needs votes",
  progress: "{{voted}} of {{total}}",
  progressSpoken: "you voted on {{voted}} of {{total}}",
  legend: "Each bar shows how many of the category's venues you have voted on.",
  noVenues: "No venues here yet",
  noVenuesBody: "Know a place that belongs in this city's guide? Tell the team.",
  suggest: "Suggest a place",
};

export const tr: typeof en = {
  title: "Kategoriler",
  all: "Tümü",
  needsVotes: "Oy bekliyor",
  progress: "{{voted}}/{{total}}",
  progressSpoken: "{{total}} mekândan {{voted}} tanesini oyladın",
  legend: "Çubuklar, o kategoride kaç mekânı oyladığını gösterir.",
  noVenues: "Burada henüz mekân yok",
  noVenuesBody: "Bu şehrin rehberine yakışan bir yer biliyorsan ekibe haber ver.",
  suggest: "Mekân öner",
};
