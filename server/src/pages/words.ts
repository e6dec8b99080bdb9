import { MIN_VOTERS } from "@pulse/domain/rules/ranking";

const count = (n: number, one: string, many: string) => `${n} ${n === 1 ? one : many}`;

const en = {
  otherLanguage: { code: "tr", name: "Türkçe" },
  privacy: "Privacy",
  openOnPhone: "Open in the app",
  notForSale: "Ranked by people's votes. Rank cannot be bought.",
  views: { trend: "Trend", all_time: "All Time" },
  score: (score: number) => score.toFixed(1),
  liked: (likes: number, people: number) => `${likes} of ${people} liked it`,

  top10: {
    numberOne: "Number one",
    vote: "Vote on this list",
    nearby: "Best near you",
    late: (ago: string) => `Votes were last counted ${ago}. Newer ones are not in this list yet.`,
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
    directions: "Directions",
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
  openOnPhone: "Uygulamada aç",
  notForSale: "Sıralamayı oylar belirler. Sıra satın alınamaz.",
  views: { trend: "Trend", all_time: "Tüm Zamanlar" },
  score: (score) => score.toFixed(1).replace(".", ","),
  liked: (likes, people) => `${likes}/${people} kişi beğendi`,

  top10: {
    numberOne: "Bir numara",
    vote: "Bu listeye oy ver",
    nearby: "Yakındaki en iyiler",
    late: (ago) => `Oylar en son ${ago} sayıldı. Yeni oylar henüz listeye yansımadı.`,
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
    directions: "Yol tarifi",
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
      title: "Bu bağlantı çalışmıyor",
      description: "Eksik kopyalanmış olabilir ya da aradığın yer artık rehberde yok.",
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
