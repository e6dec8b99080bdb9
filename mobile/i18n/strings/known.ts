export const en = {
  title: "Places you know",
  intro: "Been to any of these?",
  liked: "You liked {{name}}",
  takeBack: "{{name}}, take back your like",
  finished: "You have answered every venue here.",
};

export const tr: typeof en = {
  title: "Bildiğin yerler",
  intro: "Bunlardan birine gittin mi?",
  liked: "Beğendin: {{name}}",
  takeBack: "{{name}}, beğenini geri al",
  finished: "Buradaki tüm mekânları gördün.",
};
