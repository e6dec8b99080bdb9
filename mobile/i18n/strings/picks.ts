export const en = {
  title: "My picks",
  intro: "What you like in {{city}}, duel winners first. Tap a heart to withdraw your like.",
  duelsWon_one: "Won {{count}} duel",
  duelsWon_other: "Won {{count}} duels",
  withdrawn: "Like withdrawn",
  moreOnline_one: "One more will show when you are online.",
  moreOnline_other: "{{count}} more will show when you are online.",
  moreUnlisted_one: "One more is not shown here. Search finds it.",
  moreUnlisted_other: "{{count}} more are not shown here. Search finds them.",
  empty: "No picks yet",
  emptyBody: "The venues that you like in {{city}} gather here.",
};

export const tr: typeof en = {
  title: "Beğendiklerim",
  intro:
    "{{city}} rehberinde beğendiğin yerler; düello kazananlar önde. Beğenini geri almak için kalbe dokun.",
  duelsWon_one: "{{count}} düello kazandı",
  duelsWon_other: "{{count}} düello kazandı",
  withdrawn: "Beğenini geri aldın",
  moreOnline_one: "Bağlanınca bir mekân daha görünecek.",
  moreOnline_other: "Bağlanınca {{count}} mekân daha görünecek.",
  moreUnlisted_one: "Burada görünmeyen bir mekân daha var. Aramadan bulabilirsin.",
  moreUnlisted_other: "Burada görünmeyen {{count}} mekân daha var. Aramadan bulabilirsin.",
  empty: "Henüz beğendiğin bir yer yok",
  emptyBody: "{{city}} rehberinde beğendiğin mekânlar burada toplanır.",
};
