export const en = {
  welcome: "Find the city's Pulse",
  pitch: "Swipe on the places you know. Real votes build every Top 10, and rank can't be bought.",
  choose: "Choose your city",
  change: "{{name}}, change city",
  current: "{{name}}, current city",
  announced: "Coming soon",
};

export const tr: typeof en = {
  welcome: "Şehrin nabzını tut",
  pitch: "Bildiğin mekânları kaydırarak oyla. İlk 10'u gerçek oylar belirler, sıra satın alınamaz.",
  choose: "Şehrini seç",
  change: "{{name}}, şehri değiştir",
  current: "{{name}}, seçili şehir",
  announced: "Yakında",
};
