export const en = {
  notNow: "Not now",
  area: {
    eyebrow: "So that you know the cards",
    hint: "Pick up to {{most}} districts.",
    done: "Show me places there",
  },
  favourites: {
    progress: {
      none: "{{wanted}} favourites",
      some: "{{named}} of {{wanted}}",
      enough: "{{named}} liked. Thanks!",
    },
    title: "Name a place you love",
    hint: "Any kind. Each one is a vote for its Top 10.",
    shortList: "Any kind. The {{list}} list is short of votes.",
    done: "Back to the cards",
  },
};

export const tr: typeof en = {
  notNow: "Şimdi değil",
  area: {
    eyebrow: "Bildiğin yerler gelsin",
    hint: "En çok {{most}} ilçe seç.",
    done: "Oradaki mekânları göster",
  },
  favourites: {
    progress: {
      none: "{{wanted}} favorin",
      some: "{{named}} / {{wanted}}",
      enough: "{{named}} oldu. Sağ ol!",
    },
    title: "Sevdiğin bir yeri yaz",
    hint: "Her tür olur. Yazdığın her yer bir oy alır.",
    shortList: "Her tür olur. {{list}} listesi oy bekliyor.",
    done: "Kartlara dön",
  },
};
