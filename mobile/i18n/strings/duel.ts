export const en = {
  eyebrow: "DUEL",
  question: "Which {{category}} wins?",
  versus: "VS",
  pickHint: "Picks this venue as the winner",
  undecided: "Can't decide",
  yourVote: { like: "Liked", skip: "Skipped", save: "Saved" },
};

export const tr: typeof en = {
  eyebrow: "DÜELLO",
  question: "{{category}} için hangisi?",
  versus: "VS",
  pickHint: "Bu mekânı kazanan olarak seçer",
  undecided: "Kararsızım",
  yourVote: { like: "Beğendin", skip: "Geçtin", save: "Kaydettin" },
};
