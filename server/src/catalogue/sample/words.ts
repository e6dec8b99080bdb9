import type { VenueTag } from "@pulse/domain/rules/tags";

export type Neighbourhood = readonly [
  name: string,
  district: string,
  lat: number,
  lng: number,
  street: string,
];

export const NEIGHBOURHOODS: Record<string, readonly Neighbourhood[]> = {
  istanbul: [
    ["Caferağa", "Kadıköy", 40.9855, 29.0265, "Moda Caddesi"],
    ["Rasimpaşa", "Kadıköy", 40.9975, 29.0295, "Karakolhane Caddesi"],
    ["Caddebostan", "Kadıköy", 40.9705, 29.0625, "Bağdat Caddesi"],
    ["Sinanpaşa", "Beşiktaş", 41.0465, 29.0055, "Ortabahçe Caddesi"],
    ["Arnavutköy", "Beşiktaş", 41.0685, 29.0385, "Beyazgül Caddesi"],
    ["Cihangir", "Beyoğlu", 41.0325, 28.9825, "Akarsu Yokuşu"],
    ["Asmalı Mescit", "Beyoğlu", 41.0305, 28.9745, "İstiklal Caddesi"],
    ["Teşvikiye", "Şişli", 41.0525, 28.9925, "Vali Konağı Caddesi"],
    ["Kuzguncuk", "Üsküdar", 41.0325, 29.0335, "İcadiye Caddesi"],
    ["Balat", "Fatih", 41.0275, 28.9465, "Vodina Caddesi"],
  ],
  ankara: [
    ["Kavaklıdere", "Çankaya", 39.9055, 32.8605, "Tunalı Hilmi Caddesi"],
    ["Kızılay", "Çankaya", 39.9195, 32.8545, "Sakarya Caddesi"],
    ["Bahçelievler", "Çankaya", 39.9235, 32.8245, "Aşkabat Caddesi"],
    ["Ulus", "Altındağ", 39.9415, 32.8565, "Anafartalar Caddesi"],
    ["Batıkent", "Yenimahalle", 39.9685, 32.7325, "Başkent Bulvarı"],
    ["Etlik", "Keçiören", 39.9805, 32.8425, "Ayvalı Caddesi"],
  ],
  izmir: [
    ["Alsancak", "Konak", 38.4345, 27.1445, "Kıbrıs Şehitleri Caddesi"],
    ["Kemeraltı", "Konak", 38.4175, 27.1345, "Anafartalar Caddesi"],
    ["Göztepe", "Konak", 38.3965, 27.0945, "Mithatpaşa Caddesi"],
    ["Bostanlı", "Karşıyaka", 38.4585, 27.0995, "Cemal Gürsel Caddesi"],
    ["Kazımdirik", "Bornova", 38.4635, 27.2135, "Süvari Caddesi"],
    ["Yenice", "Urla", 38.3235, 26.7655, "Zafer Caddesi"],
  ],
  alacati: [
    ["Köyiçi", "Hacımemiş", 38.2765, 26.3765, "Mithatpaşa Caddesi"],
    ["Değirmenler", "Tokoğlu", 38.2865, 26.3695, "Kemalpaşa Caddesi"],
    ["Pazaryeri", "Yenimecidiye", 38.2865, 26.3815, "Uğur Mumcu Caddesi"],
  ],
  bodrum: [
    ["Çarşı", "Merkez", 37.0385, 27.4315, "Cevat Şakir Caddesi"],
    ["Yalı", "Bitez", 37.0315, 27.3835, "Şah Caddesi"],
    ["Karakaya", "Gümüşlük", 37.0545, 27.2415, "Atatürk Caddesi"],
    ["Merkez", "Yalıkavak", 37.1025, 27.2965, "Çökertme Caddesi"],
  ],
};

export const SIDE_STREETS = ["Menekşe", "Sakız", "Fırın", "Çeşme", "Badem", "Kuyu"].map(
  (name) => `${name} Sokağı`
);

/** Its branches differ only by where they are. */
export const CHAIN = { name: "Telve Kahve", category: "cafe", branches: 3 };

interface Habits {
  hours: readonly string[];
  tags: readonly VenueTag[];
}

const MORNINGS: Habits = {
  hours: ["Mo-Su 07:00-19:00", "Mo-Fr 07:30-20:00; Sa-Su 08:30-21:00", "Tu-Su 08:00-17:00"],
  tags: ["turkish_coffee", "tea", "vegetarian", "outdoor_seating", "wifi", "takeaway"],
};
const EVENINGS: Habits = {
  hours: ["Mo-Su 16:00-02:00", "Tu-Su 18:00-01:00", "Mo-Th 17:00-00:00; Fr-Su 15:00-02:00"],
  tags: ["live_music", "terrace", "outdoor_seating", "wheelchair"],
};
export const MEALTIMES: Habits = {
  hours: ["Mo-Su 11:00-23:00", "Mo-Sa 11:30-22:00", "Mo-Su 12:00-01:00", "24/7"],
  tags: ["vegetarian", "outdoor_seating", "takeaway", "wheelchair"],
};

/** Of the categories that do not keep to mealtimes. */
export const HABITS: Record<string, Habits> = {
  cafe: MORNINGS,
  breakfast: MORNINGS,
  bakery: MORNINGS,
  meyhane: EVENINGS,
  cocktail: EVENINGS,
  pub: EVENINGS,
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
