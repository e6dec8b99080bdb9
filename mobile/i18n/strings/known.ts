export const en = {
  title: "Places you know",
  search: "Search for your favourites",
  intro: "Vote only on those you have been to.",
  passAll: "Haven't been to any of these",
  passRest_one: "Haven't been to the other one",
  passRest_other: "Haven't been to the other {{count}}",
  next: "Show more",
  finished: "That is every venue in this category",
  nothing: "No venue by that name here",
};

export const tr: typeof en = {
  title: "Bildiğin yerler",
  search: "Sevdiğin yerleri ara",
  intro: "Yalnızca gittiğin yerleri oyla.",
  passAll: "Hiçbirine gitmedim",
  passRest_one: "Kalan {{count}} yere gitmedim",
  passRest_other: "Kalan {{count}} yere gitmedim",
  next: "Devamını göster",
  finished: "Bu kategorideki mekânlar bu kadar",
  nothing: "Bu adla bir mekân bulunamadı",
};
