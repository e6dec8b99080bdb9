export const en = {
  title: "Categories",
  all: "All",
  needsVotes: "Needs votes",
  progress: "{{voted}} of {{goal}} voted",
  reached: "{{voted}} voted",
  legend: "Vote on {{goal}} places you know in a category, and you help to shape its Top 10.",
  noVenues: "No venues here yet",
  noVenuesBody: "Know a place that belongs in this city's guide? Tell the team.",
  suggest: "Suggest a place",
};

export const tr: typeof en = {
  title: "Kategoriler",
  all: "Tümü",
  needsVotes: "Oy bekliyor",
  progress: "{{voted}}/{{goal}} oy",
  reached: "{{voted}} oy verdin",
  legend: "Bir kategoride bildiğin {{goal}} mekânı oyla, İlk 10'da senin de payın olsun.",
  noVenues: "Burada henüz mekân yok",
  noVenuesBody: "Bu şehrin rehberine yakışan bir yer biliyorsan ekibe haber ver.",
  suggest: "Mekân öner",
};
