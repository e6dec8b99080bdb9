export const en = {
  title: "Places you know",
};

export const tr: typeof en = {
  title: "Bildiğin yerler",
};
