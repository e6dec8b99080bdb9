export const en = {
  eyebrow: "Duel · {{category}}",
  question: "Which is better?",
  versus: "VS",
  pickHint: "Picks this venue as the winner",
  undecided: "Can't decide",
  yourVote: { like: "Liked", skip: "Not for me", save: "Saved" },
};

export const tr: typeof en = {
  eyebrow: "Düello · {{category}}",
  question: "Hangisi daha iyi?",
  versus: "VS",
  pickHint: "Bu mekânı kazanan olarak seçer",
  undecided: "Kararsızım",
  yourVote: { like: "Beğendin", skip: "Beğenmedin", save: "Kaydettin" },
};
