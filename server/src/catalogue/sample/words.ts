type District = readonly [name: string, lat: number, lng: number];

export const DISTRICTS: Record<string, readonly District[]> = {
  istanbul: [
    ["Kadıköy", 40.9877, 29.0297],
    ["Beşiktaş", 41.0465, 29.0035],
    ["Beyoğlu", 41.0335, 28.9775],
    ["Şişli", 41.0545, 28.9905],
    ["Üsküdar", 41.0225, 29.0215],
    ["Fatih", 41.0165, 28.9515],
  ],
  ankara: [
    ["Çankaya", 39.9005, 32.8595],
    ["Kızılay", 39.9195, 32.8545],
    ["Bahçelievler", 39.9235, 32.8245],
    ["Ulus", 39.9415, 32.8565],
    ["Ümitköy", 39.8955, 32.7045],
  ],
  izmir: [
    ["Alsancak", 38.4355, 27.1455],
    ["Karşıyaka", 38.4605, 27.1145],
    ["Konak", 38.4175, 27.1345],
    ["Bornova", 38.4635, 27.2165],
    ["Urla", 38.3235, 26.7655],
  ],
  alacati: [
    ["Hacımemiş", 38.2795, 26.3765],
    ["Tokoğlu", 38.2845, 26.3725],
    ["Yenimecidiye", 38.2825, 26.3785],
  ],
  bodrum: [
    ["Çarşı", 37.0375, 27.4305],
    ["Bitez", 37.0345, 27.3835],
    ["Gümüşlük", 37.0545, 27.2415],
    ["Yalıkavak", 37.1025, 27.2965],
  ],
};

export const ANNOUNCED_CITIES = [
  { slug: "antalya", name: "Antalya", center_lat: 36.8869, center_lng: 30.7075 },
  { slug: "eskisehir", name: "Eskişehir", center_lat: 39.7767, center_lng: 30.5206 },
];

export const FIRST_WORDS =
  `Vapur Martı Lodos Poyraz İmbat Yakamoz Çınar Ihlamur Defne Erguvan Manolya Fener
  İskele Avlu Cumba Sarnıç Kubbe Mehtap Şafak Kırlangıç Leylek Serçe Nar Ayva İncir Zeytin Kekik Reyhan
  Bakır Mercan Sedef Turna Yelken Pusula Gölge Köprü Yokuş Değirmen Fıstık Ardıç`.split(/\s+/);

export const SECOND_WORDS: Record<string, readonly string[]> = {
  burger: ["Burger", "Burger Evi", "Smash Burger"],
  breakfast: ["Kahvaltı", "Kahvaltı Evi", "Menemen"],
  kebab: ["Ocakbaşı", "Kebap", "Dürüm"],
  pizza: ["Pizza", "Taş Fırın Pizza", "Pizzeria"],
  cafe: ["Kahve", "Kahvecisi", "Kafe"],
  meyhane: ["Meyhanesi", "Meze", "Meyhane"],
  dessert: ["Tatlıcısı", "Baklava", "Dondurma"],
  cocktail: ["Bar", "Kokteyl", "Teras Bar"],
  seafood: ["Balık", "Balıkçısı", "Balık Evi"],
  pide: ["Pide", "Pidecisi", "Pide Salonu"],
  kofte: ["Köftecisi", "Köfte", "Köfte Evi"],
  lokanta: ["Lokantası", "Ev Yemekleri", "Sofrası"],
  pub: ["Pub", "Birahanesi", "Şarap Evi"],
  manti: ["Mantı", "Mantı Evi", "Mantıcısı"],
  bakery: ["Fırını", "Börekçisi", "Simit Evi"],
  "street-food": ["Kokoreç", "Midyecisi", "Çiğ Köfte"],
  world: ["Sushi", "Trattoria", "Taco"],
  restaurant: ["Restoran", "Bistro", "Brasserie"],
};
