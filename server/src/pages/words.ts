import { MIN_VOTERS } from "@pulse/domain/rules/ranking";

const count = (n: number, one: string, many: string) => `${n} ${n === 1 ? one : many}`;

const en = {
  otherLanguage: { code: "tr", name: "Türkçe" },
  privacy: "Privacy",
  openOnPhone: "I have the app on this phone",
  notForSale: "Ranked by people's votes. Rank cannot be bought.",
  views: { trend: "Trend", all_time: "All Time" },
  fans: (n: number) => count(n, "like or save", "likes and saves"),

  top10: {
    title: (category: string, city: string) => `${city} ${category} Top\u00a010`,
    numberOne: "Number one",
    vote: "Vote on this list",
    new: "New",
    up: (n: number) => `Up ${count(n, "place", "places")}`,
    down: (n: number) => `Down ${count(n, "place", "places")}`,
    contenders: "Waiting for votes",
    voters: (n: number) => `${n} of ${MIN_VOTERS} people`,
    quiet: "Nothing is trending here lately. All Time has the classics.",
    votedDown: "People have voted, but no venue has a score above zero yet.",
    unranked: `A venue is ranked once ${MIN_VOTERS} people have weighed in. Yours can be the vote that starts this list.`,
    noVenues: "No venue of this kind is listed here yet. You can suggest one in the app.",
  },

  venue: {
    unranked: "Not ranked yet",
    invitation: "Have you been? Your vote counts toward the Top 10.",
    vote: "Vote in Pulse",
  },

  sharedList: {
    kind: "A list shared on Pulse",
    empty: "There is no venue on this list yet.",
    noLongerListed: "No longer listed",
    invitation: "Open the list in Pulse to save its venues.",
    open: "Open in Pulse",
    report: "Report this list",
  },

  failures: {
    deadLink: {
      title: "This link leads nowhere",
      description: "It may have been cut short, or what it showed is no longer in the guide.",
    },
    unshared: {
      title: "This list is no longer shared",
      description: "It was deleted, or sharing was turned off. Ask your friend for a new link.",
    },
    busy: { title: "Pulse cannot answer right now", description: "Try again in a minute." },
  },
  explore: "Explore Pulse",
};

const tr: typeof en = {
  otherLanguage: { code: "en", name: "English" },
  privacy: "Gizlilik",
  openOnPhone: "Uygulama bu telefonda yüklü",
  notForSale: "Sıralamayı oylar belirler. Sıra satın alınamaz.",
  views: { trend: "Trend", all_time: "Tüm Zamanlar" },
  fans: (n) => `${n} kişi beğendi ya da kaydetti`,

  top10: {
    title: (category, city) => `${city} ${category} İlk\u00a010`,
    numberOne: "Bir numara",
    vote: "Bu listeye oy ver",
    new: "Yeni",
    up: (n) => `${n} sıra yükseldi`,
    down: (n) => `${n} sıra düştü`,
    contenders: "Oy bekleyenler",
    voters: (n) => `${n}/${MIN_VOTERS} kişi`,
    quiet: "Bu aralar yükselen bir mekân yok. Klasikler Tüm Zamanlar'da.",
    votedDown: "Oy verenler var ama skoru sıfırın üstünde bir mekân henüz yok.",
    unranked: `Bir mekân, ${MIN_VOTERS} kişi oy verince sıralamaya girer. Bu listeyi sen başlat.`,
    noVenues: "Burada bu türden bir mekân henüz yok. Uygulamadan önerebilirsin.",
  },

  venue: {
    unranked: "Henüz sıralamada değil",
    invitation: "Gittin mi? Oy ver, İlk 10'u sen belirle.",
    vote: "Pulse'ta oy ver",
  },

  sharedList: {
    kind: "Pulse'ta paylaşılan bir liste",
    empty: "Bu listede henüz mekân yok.",
    noLongerListed: "Artık rehberde yok",
    invitation: "Mekânları kaydetmek için listeyi Pulse'ta aç.",
    open: "Pulse'ta aç",
    report: "Listeyi bildir",
  },

  failures: {
    deadLink: {
      title: "Bu bağlantı bir yere çıkmıyor",
      description: "Eksik kopyalanmış ya da gösterdiği şey artık rehberde olmayabilir.",
    },
    unshared: {
      title: "Bu liste artık paylaşılmıyor",
      description: "Liste silinmiş ya da paylaşım kapatılmış. Arkadaşından yeni bir bağlantı iste.",
    },
    busy: { title: "Pulse şu an yanıt veremiyor", description: "Bir dakika sonra tekrar dene." },
  },
  explore: "Pulse'ı keşfet",
};

export const WORDS = { en, tr };
