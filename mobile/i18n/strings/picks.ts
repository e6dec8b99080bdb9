export const en = {
  title: "My picks",
};

export const tr: typeof en = {
  title: "Beğendiklerim",
};
