export const en = {
  title: "How Pulse works",
  intro:
    "Every venue has one score, built from what people do. No review is read and no fee is taken.",
  points: "What counts",
  event: {
    like: "Like",
    save: "Save",
    skip: "Not for me",
    duel_win: "Duel won",
    duel_loss: "Duel lost",
    checkin: "Check-in",
  },
  weight: "How much your vote weighs",
  linked: "With a linked e-mail",
  anonymous: "Without one",
  visited: "At a venue where you checked in within {{days}} days",
  rules: {
    pass: {
      title: "Haven't been",
      body: "Vote only on places you know. “Haven't been” is no vote: it changes no score and earns no points, and the venue stays out of your cards for {{passDays}} days.",
    },
    checkIns: {
      title: "Regulars",
      body: "At one venue, {{checkIns}} of your check-ins count in any {{checkInDays}} days. Further ones still earn you points and double your vote.",
    },
    views: {
      title: "Trend and All Time",
      body: "All Time adds up everything. Trend keeps the last {{windowDays}} days, and a vote there loses half its value every {{halfLifeDays}} days.",
    },
    ranking: {
      title: "Getting ranked",
      body: "A venue needs {{needed}} different people and a score above zero. The lists are recounted every {{minutes}} minutes.",
    },
    fairness: {
      title: "Keeping it fair",
      body: "You have one vote per venue. {{swipes}} votes and {{duels}} duels count each day, and suspicious activity makes a person's votes weigh less.",
    },
    money: {
      title: "Rank cannot be bought",
      body: "There are no ads and no paid places. Curators' lists never change a score.",
    },
  },
};

export const tr: typeof en = {
  title: "Pulse nasıl çalışır?",
  intro: "Her mekânın tek bir skoru var, onu da kullanıcılar belirler. Yorum da yok, ücret de.",
  points: "Neler sayılır?",
  event: {
    like: "Beğenme",
    save: "Kaydetme",
    skip: "Beğenmeme",
    duel_win: "Kazanılan düello",
    duel_loss: "Kaybedilen düello",
    checkin: "Check-in",
  },
  weight: "Verdiğin oy ne kadar etkili?",
  linked: "E-postan bağlıysa",
  anonymous: "Bağlı değilse",
  visited: "Son {{days}} günde check-in yaptığın mekânda",
  rules: {
    pass: {
      title: "Gitmedim",
      body: "Yalnızca bildiğin yerleri oyla. “Gitmedim” oy değildir: skoru değiştirmez, puan kazandırmaz; mekân {{passDays}} gün kartlarında çıkmaz.",
    },
    checkIns: {
      title: "Müdavimler",
      body: "Bir mekânda {{checkInDays}} günde en fazla {{checkIns}} check-in sayılır. Fazlası yine puan kazandırır, verdiğin oyu da ikiye katlar.",
    },
    views: {
      title: "Trend ve Tüm Zamanlar",
      body: "Tüm Zamanlar her şeyi toplar. Trend son {{windowDays}} güne bakar; orada oyların değeri her {{halfLifeDays}} günde yarıya iner.",
    },
    ranking: {
      title: "Sıralamaya girmek",
      body: "Mekânı {{needed}} farklı kişi oylamalı, skoru da sıfırdan büyük olmalı. Listeler {{minutes}} dakikada bir yeniden hesaplanır.",
    },
    fairness: {
      title: "Adil kalması için",
      body: "Her mekâna tek oy verirsin. Günde {{swipes}} oy ve {{duels}} düello sayılır; şüpheli hareketler oyların ağırlığını düşürür.",
    },
    money: {
      title: "Sıra satın alınamaz",
      body: "Reklam da ücretli sıra da yok. Küratör listeleri hiçbir skoru değiştirmez.",
    },
  },
};
